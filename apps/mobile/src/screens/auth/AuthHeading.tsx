import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text } from '../../components';
import { spacing } from '../../theme';

interface AuthHeadingProps {
  icon: LucideIcon;
  title: string;
  /** The explanation under the title. */
  children: ReactNode;
}

export function AuthHeading({ icon, title, children }: AuthHeadingProps): ReactElement {
  return (
    <Column gap="xl" style={styles.heading}>
      <Icon icon={icon} size="xl" color="tint" />
      <Column gap="sm">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textSecondary">{children}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xxl },
});
