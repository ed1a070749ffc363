import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../../components';
import { formatUrl } from '../../../format/urls';
import { opacities, sizes, spacing } from '../../../theme';
import type { LinkedBox } from './boxLinks';
import { copyBoxLink } from './shareBox';

function describeEmail({ emailMode, allowedDomains }: LinkedBox): string {
  if (emailMode !== 'domains') return 'an email';
  return allowedDomains.length === 1 ? `an email at ${allowedDomains[0]}` : 'an approved email';
}

function describeAccess(box: LinkedBox): string {
  const steps = [
    box.hasPassword && 'a password',
    box.emailMode !== 'off' && describeEmail(box),
  ].filter(Boolean);
  return steps.length > 0 ? ` · asks for ${steps.join(' and ')}` : '';
}

/** The link and the typed code. A press copies the link. */
export function BoxLink({ box }: { box: LinkedBox }): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint="Copies the link"
      onPress={() => copyBoxLink(box)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Row gap="sm" justify="center">
        <Text align="center" style={styles.url}>
          {formatUrl(box.url)}
        </Text>
        <Icon icon={Copy} color="tint" />
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        Box code <Text variant="captionStrong">{box.slug}</Text>
        {describeAccess(box)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'stretch', gap: spacing.xs, minHeight: sizes.touchTarget },
  url: { minWidth: 0 },
  pressed: { opacity: opacities.pressed },
});
