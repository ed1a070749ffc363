import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createStyles,
  isDarkColor,
  radius,
  sizes,
  spacing,
  textVariants,
  useColors,
} from '../theme';
import { Field, type FieldProps } from './Field';
import { Row } from './Stack';
import { MAX_FONT_SCALE } from './useFontScale';

const BORDER_WIDTH = 1;
const VERTICAL_PADDING = (sizes.control - textVariants.body.lineHeight) / 2 - BORDER_WIDTH;

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children'>, Omit<FieldProps, 'children'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Uses `label` only as the accessible name. */
  hideLabel?: boolean;
  variant?: 'body' | 'title';
  /** A multiline field grows from `minLines` and scrolls past `maxLines`. */
  minLines?: number;
  maxLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel = false,
  note,
  noteColor,
  hint,
  error,
  variant = 'body',
  minLines = 1,
  maxLines,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...font } = textVariants[variant];
  const getHeight = (lineCount: number): number => lineCount * lineHeight + 2 * VERTICAL_PADDING;
  const multilineSize = {
    lineHeight,
    minHeight: getHeight(minLines),
    maxHeight: maxLines && getHeight(maxLines),
  };

  return (
    <Field
      label={hideLabel ? undefined : label}
      note={note}
      noteColor={noteColor}
      hint={hint}
      error={error}
    >
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          cursorColor={colors.tint}
          keyboardAppearance={isDarkColor(colors.background) ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, font, inputProps.multiline && [styles.multiline, multilineSize]]}
          {...inputProps}
        />
        {trailing && <Row style={styles.trailing}>{trailing}</Row>}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focused: {
    borderColor: colors.tint,
    outlineColor: colors.tint,
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    color: colors.text,
  },
  multiline: {
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    textAlignVertical: 'top',
  },
  trailing: { marginLeft: spacing.sm },
}));
