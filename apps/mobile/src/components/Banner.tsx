import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type ColorName, createStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useFontScale } from './useFontScale';

/** In a narrower window the action would leave too little width for the text beside it. */
const MIN_INLINE_WINDOW_WIDTH = 360;

interface BannerProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

/** A notice that spans the screen's width, under the app bar. */
export function Banner({
  icon,
  iconColor = 'warning',
  title,
  description,
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const isActionInline = useWindowDimensions().width >= MIN_INLINE_WINDOW_WIDTH * useFontScale();
  const actionButton = action && <TextButton {...action} />;
  return (
    <Row gap="md" style={styles.banner}>
      <Icon icon={icon} color={iconColor} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {!isActionInline && actionButton}
      </Column>
      {isActionInline && actionButton}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
