import { createStyles, spacing } from '../../../theme';

export const useEditorStyles = createStyles((colors) => ({
  /** Labeled fields inside the screen margins. */
  fieldGroup: { gap: spacing.xl, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xl },
  /** A list row together with the controls below it. */
  setting: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  settingButton: { marginRight: spacing.sm },
  settingControls: {
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.lg,
  },
}));
