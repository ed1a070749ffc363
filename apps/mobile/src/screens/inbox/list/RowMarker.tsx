import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, StatusMarker } from '../../../components';
import { createStyles, radius, sizes, textVariants } from '../../../theme';

const CHECKBOX_SIZE = 22;

interface RowMarkerProps {
  read: boolean;
  /** Undefined outside multi-select. */
  selected: boolean | undefined;
}

/** The start of a row: a checkbox during multi-select, and otherwise the unread marker. */
export function RowMarker({ read, selected }: RowMarkerProps): ReactElement {
  const styles = useStyles();
  if (selected !== undefined) {
    return (
      <View style={[styles.checkbox, selected && styles.checked]}>
        {selected && <Icon icon={Check} size="sm" color="onAccent" />}
      </View>
    );
  }
  if (read) return <View style={styles.unreadMarker} />;
  // React Native would flatten a view that draws nothing, and drop its label.
  return (
    <View collapsable={false} role="img" aria-label="Unread" style={styles.unreadMarker}>
      <StatusMarker color="tint" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  unreadMarker: {
    width: sizes.statusMarker,
    height: textVariants.caption.lineHeight,
    justifyContent: 'center',
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
