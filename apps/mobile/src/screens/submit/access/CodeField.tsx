import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, Row, Text } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { EMAIL_CODE_LENGTH, parseEmailCode } from './emailCode';

/** iOS delivers no touches to a view with an opacity below 0.01. */
const INVISIBLE_OPACITY = 0.02;

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/**
 * One invisible input covers the cells, so that paste and autofill work as in any field.
 * It has no `caretHidden`, because Android offers Paste only at a visible caret.
 */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field error={error}>
      <View>
        <Row aria-hidden gap="sm" align="stretch">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, isFocused && index === code.length && styles.focusedCell]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="6-digit code"
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          value={code}
          onBlur={() => setIsFocused(false)}
          onChangeText={(text) => onChange(parseEmailCode(text))}
          onFocus={() => setIsFocused(true)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control + spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.tint },
  input: { color: 'transparent', opacity: INVISIBLE_OPACITY },
}));
