import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';

interface FooterProps {
  divider?: boolean;
  children: ReactNode;
}

/** Holds a screen's main actions, clear of the home indicator. */
export function Footer({ divider = false, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + spacing.sm, spacing.lg);
  return (
    <View style={[styles.footer, divider && styles.divider, { paddingBottom }]}>{children}</View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
