import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const APP_BAR_HEIGHT = 56;

interface AppBarProps {
  title?: string;
  /** Sets the title as a headline, for the root screen of a tab. */
  large?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  /** Follows the title, or replaces it. */
  leading?: ReactNode;
  /** Text actions and boxed buttons, aligned with the screen margin. */
  trailing?: ReactNode;
  /** Plain icon buttons, whose glyphs are aligned with the screen margin. */
  iconButtons?: ReactNode;
  divider?: boolean;
}

export function AppBar({
  title,
  large = false,
  onBack,
  onClose,
  leading,
  trailing,
  iconButtons,
  divider = title !== undefined && !large,
}: AppBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.bar, large && styles.large, divider && styles.divider]}>
      {(onBack ?? onClose) && (
        <View style={styles.navigationButton}>
          {onBack && <IconButton icon={ChevronLeft} color="tint" label="Back" onPress={onBack} />}
          {onClose && <IconButton icon={X} color="tint" label="Close" onPress={onClose} />}
        </View>
      )}
      <Row fill gap="md" style={styles.heading}>
        {title !== undefined && (
          <Text role="heading" variant={large ? 'headline' : 'bodyStrong'} numberOfLines={1}>
            {title}
          </Text>
        )}
        {leading && (
          <Column fill align="flex-start">
            {leading}
          </Column>
        )}
      </Row>
      {trailing}
      {iconButtons && <Row style={styles.iconButtons}>{iconButtons}</Row>}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: APP_BAR_HEIGHT,
    paddingHorizontal: spacing.screenMargin,
    backgroundColor: colors.background,
  },
  large: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  heading: { minHeight: sizes.touchTarget, marginRight: spacing.xs },
  navigationButton: { marginLeft: -spacing.lg },
  iconButtons: { marginLeft: spacing.xs, marginRight: -spacing.md },
}));
