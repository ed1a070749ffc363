import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PublicBox } from '../../../api/generated';
import { Column, Footer, ScreenBody, Text } from '../../../components';
import { countCharacters } from '../../../format/text';
import { createBoxPalette, spacing, ThemeProvider } from '../../../theme';

/** A longer question is set smaller, so that it leaves room for the step. */
const MAX_LARGE_QUESTION_LENGTH = 80;

interface StepBodyProps {
  box: PublicBox;
  showDescription?: boolean;
  /** The buttons that stay above the keyboard. */
  actions: ReactNode;
  children: ReactNode;
}

/** The scrolling part of a step: the box's question, then the step's own content. */
export function StepBody({
  box,
  showDescription = false,
  actions,
  children,
}: StepBodyProps): ReactElement {
  const { height } = useWindowDimensions();
  const boxPalette = createBoxPalette(box.brandColor);
  const headerFill = { backgroundColor: boxPalette.background };
  const isLongQuestion = countCharacters(box.question) > MAX_LARGE_QUESTION_LENGTH;
  return (
    <ScreenBody padded={false} footer={<Footer divider>{actions}</Footer>}>
      {/* Fills the gap that iOS overscroll opens between the app bar and the header. */}
      <View style={[headerFill, { height, marginTop: -height }]} />
      <ThemeProvider palette={boxPalette}>
        <Column gap="md" style={[styles.header, headerFill]}>
          <Text role="heading" variant={isLongQuestion ? 'title' : 'question'}>
            {box.question}
          </Text>
          {showDescription && box.description !== '' && <Text>{box.description}</Text>}
        </Column>
      </ThemeProvider>
      <Column gap="xl" style={styles.content}>
        {children}
      </Column>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xl },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xl },
});
