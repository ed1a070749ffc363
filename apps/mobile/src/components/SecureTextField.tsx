import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A masked field that can be revealed. Autofill is off, because a box password is no login. */
export function SecureTextField(fieldProps: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          size="md"
          color="textSecondary"
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
