import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ComponentType, type ReactElement } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { Icon, Sheet, Text, type SheetHandle } from '../../src/components';
import { createStyles, opacities, sizes, spacing } from '../../src/theme';

const MIN_WIDTH_FOR_ICONS = 360;

export interface PanelProps {
  closePanel: () => Promise<void>;
}

interface DevBarItemProps {
  label: string;
  icon: LucideIcon;
  highlighted?: boolean;
  Panel: ComponentType<PanelProps>;
}

export function DevBarItem({
  label,
  icon,
  highlighted = false,
  Panel,
}: DevBarItemProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<SheetHandle>(null);
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const color = highlighted ? 'tint' : 'textSecondary';

  return (
    <>
      <Pressable
        role="button"
        onPress={() => sheetRef.current?.open()}
        style={({ pressed }) => [styles.item, pressed && styles.pressed]}
      >
        {hasIcon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="tab" color={color} allowFontScaling={false}>
          {label}
        </Text>
      </Pressable>
      <Sheet ref={sheetRef} title={label} padded={false}>
        <Panel closePanel={async () => sheetRef.current?.close()} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(() => ({
  item: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: sizes.chip,
  },
  pressed: { opacity: opacities.pressed },
}));
