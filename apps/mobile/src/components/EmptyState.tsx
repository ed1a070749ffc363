import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  description?: string;
  action?: ButtonProps;
}

/** Centers itself in the free space. Put it in a scroll view, since large text can overflow. */
export function EmptyState({
  illustration,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xxl" align="center" justify="center" style={styles.container}>
      {illustration}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.screenMargin, paddingBottom: spacing.section },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
});
