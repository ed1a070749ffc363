import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { Field, Icon, Row, TextField } from '../../../../components';
import { getServices } from '../../../../services';
import {
  boxColorPresets,
  createBoxPalette,
  createStyles,
  opacities,
  radius,
  sizes,
  ThemeProvider,
  useColors,
} from '../../../../theme';
import { getValidColor } from '../boxForm';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';

export function BrandColorField({
  form,
  errors,
  onChange,
  locked,
}: FormProps & { locked: boolean }): ReactElement {
  const colors = useColors();
  const selectedColor = locked ? null : getValidColor(form.brandColor);
  const [isCustom, setIsCustom] = useState(
    selectedColor !== null && !boxColorPresets.some(({ color }) => color === selectedColor),
  );

  function selectPreset(brandColor: string): void {
    getServices().haptics.playSelection();
    setIsCustom(false);
    onChange({ brandColor });
  }

  return (
    <ScrollTarget field="brandColor">
      <Field label="Brand colour" note={locked ? 'Pro' : 'Optional'}>
        <Row gap="xs">
          {boxColorPresets.map(({ name, color }) => {
            const isSelected = !isCustom && color === selectedColor;
            return (
              <ColorSwatch
                key={name}
                name={name}
                color={color}
                icon={isSelected ? Check : undefined}
                selected={isSelected}
                disabled={locked}
                onPress={() => selectPreset(isSelected ? '' : color)}
              />
            );
          })}
          <ColorSwatch
            name="Another colour"
            color={isCustom && selectedColor ? selectedColor : colors.surface}
            icon={Pipette}
            selected={isCustom}
            disabled={locked}
            onPress={() => (isCustom ? selectPreset('') : setIsCustom(true))}
          />
        </Row>
        {isCustom && (
          <TextField
            hideLabel
            label="Colour code"
            autoCapitalize="characters"
            autoCorrect={false}
            placeholder="Colour code, like #2F5FD0"
            returnKeyType="done"
            value={form.brandColor}
            error={errors.brandColor}
            onChangeText={(brandColor) => onChange({ brandColor })}
          />
        )}
      </Field>
    </ScrollTarget>
  );
}

interface ColorSwatchProps {
  name: string;
  color: string;
  icon: LucideIcon | undefined;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ColorSwatch({
  name,
  color,
  icon,
  selected,
  disabled,
  onPress,
}: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.swatch,
        { backgroundColor: color },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <ThemeProvider palette={createBoxPalette(color)}>
        {icon && <Icon icon={icon} />}
      </ThemeProvider>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
