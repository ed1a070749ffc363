import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { textVariants } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface IconListItem {
  icon: LucideIcon;
  text: string;
}

/** Short statements that each start with an icon, such as privacy facts or plan features. */
export function IconList({ items }: { items: readonly IconListItem[] }): ReactElement {
  return (
    <Column gap="sm">
      {items.map(({ icon, text }) => (
        <Row key={text} gap="sm" align="flex-start">
          <View style={styles.icon}>
            <Icon icon={icon} size="sm" color="tint" />
          </View>
          <Text variant="small">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: { height: textVariants.small.lineHeight, justifyContent: 'center' },
});
