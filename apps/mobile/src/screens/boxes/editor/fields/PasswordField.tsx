import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup, SecureTextField, ToggleRow } from '../../../../components';
import { BOX_LIMITS } from '../../boxValidation';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';
import { useEditorStyles } from '../useEditorStyles';

interface PasswordFieldProps extends FormProps {
  hasSavedPassword: boolean;
}

export function PasswordField({
  form: { password },
  errors,
  onChange,
  hasSavedPassword,
}: PasswordFieldProps): ReactElement {
  const styles = useEditorStyles();
  const isEnabled = password !== null;
  const initialPassword = hasSavedPassword ? undefined : '';
  return (
    <ScrollTarget field="password" style={styles.setting}>
      <ToggleRow
        icon={KeyRound}
        title="Password"
        description={isEnabled ? 'People enter it first' : 'No password needed'}
        divider={false}
        value={isEnabled}
        onChange={(isOn) => onChange({ password: isOn ? initialPassword : null })}
      />
      {isEnabled && (
        <View style={styles.settingControls}>
          {password === undefined ? (
            <ChipGroup>
              <Chip label="Change password" onPress={() => onChange({ password: '' })} />
            </ChipGroup>
          ) : (
            <SecureTextField
              autoFocus
              hideLabel
              label="Box password"
              placeholder={`At least ${BOX_LIMITS.minPasswordLength} characters`}
              returnKeyType="done"
              hint="Note it down to pass on. It can’t be shown again."
              value={password}
              error={errors.password}
              onChangeText={(text) => onChange({ password: text })}
            />
          )}
        </View>
      )}
    </ScrollTarget>
  );
}
