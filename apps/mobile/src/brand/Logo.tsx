import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { Row, Text } from '../components';
import { useColors } from '../theme';

const MARK_SIZE = 26;

export function Logo(): ReactElement {
  const colors = useColors();
  return (
    <Row accessible role="img" aria-label="Unsaid" gap="sm">
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 64 64">
        <Path d="M6 30h8v22h36V30h8v30H6Z" fill={colors.text} />
        <Rect
          x={22}
          y={6}
          width={23}
          height={36}
          transform="rotate(12 33 24)"
          fill={colors.accent}
        />
      </Svg>
      <Text variant="title" allowFontScaling={false} numberOfLines={1}>
        unsaid
      </Text>
    </Row>
  );
}
