import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../theme';

export function RefreshControl(controlProps: RefreshControlProps): ReactElement {
  const { tint, surface } = useColors();
  return (
    <NativeRefreshControl
      tintColor={tint}
      colors={[tint]}
      progressBackgroundColor={surface}
      {...controlProps}
    />
  );
}
