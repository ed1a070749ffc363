import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { PublicBox } from '../../../api/generated';
import { Logo } from '../../../brand/Logo';
import { lightPalette, radius } from '../../../theme';

const LOGO_HEIGHT = 36;
const MAX_ASPECT_RATIO = 3.5;

/** The owner's logo if there is one, else the app's, unless the box is white-label. */
export function BoxLogo({ box }: { box: PublicBox }): ReactElement | null {
  if (box.logoUrl !== null) return <OwnerLogo uri={box.logoUrl} />;
  return box.whiteLabel ? null : <Logo />;
}

function OwnerLogo({ uri }: { uri: string }): ReactElement | null {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(Math.min(width / height, MAX_ASPECT_RATIO)),
      () => setAspectRatio(null),
    );
  }, [uri]);

  if (aspectRatio === null) return null;
  return (
    <Image
      accessible
      aria-label="Logo of the box’s owner"
      source={{ uri }}
      resizeMode="contain"
      style={[styles.logo, { width: LOGO_HEIGHT * aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  // A transparent logo is often drawn in the same color as the header.
  logo: {
    height: LOGO_HEIGHT,
    borderRadius: radius.card,
    backgroundColor: lightPalette.background,
  },
});
