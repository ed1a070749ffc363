import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import type { LinkedBox } from './boxLinks';
import { BoxQrCode } from './BoxQrCode';

const IMAGE_SIZE_PX = 1_024;

export interface QrCodeRasterizerHandle {
  /** Resolves to a base64-encoded PNG. */
  renderPng(): Promise<string>;
}

interface QrCodeRasterizerProps {
  ref: Ref<QrCodeRasterizerHandle>;
  box: LinkedBox;
}

/** An invisible QR code, because react-native-svg can rasterize only a mounted view. */
export function QrCodeRasterizer({ ref, box }: QrCodeRasterizerProps): ReactElement {
  const [svg, setSvg] = useState<Svg | null>(null);
  const size = IMAGE_SIZE_PX / PixelRatio.get();
  // iOS would read these options as points and not scale the drawing, so it uses the view's size.
  const options =
    Platform.OS === 'ios' ? undefined : { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX };

  useImperativeHandle(ref, () => ({
    renderPng: () => new Promise((resolve) => svg?.toDataURL(resolve, options)),
  }));

  return (
    <View aria-hidden style={styles.hidden}>
      <View style={{ width: size, height: size }}>
        <BoxQrCode box={box} size={size} getRef={setSvg} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
