import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EmailMode } from '../../../../api/generated';
import { ListRow, type Option, SegmentedControl } from '../../../../components';
import type { FormProps } from '../useBoxEditor';
import { useEditorStyles } from '../useEditorStyles';
import { ChipListField } from './ChipListField';

const EMAIL_MODE_OPTIONS: Option<EmailMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'any', label: 'Any email' },
  { value: 'domains', label: 'Domains' },
];

export function EmailVerificationField(formProps: FormProps): ReactElement {
  const { form, onChange } = formProps;
  const styles = useEditorStyles();
  return (
    <View style={styles.setting}>
      <ListRow
        icon={AtSign}
        title="Email verification"
        description="People confirm an address. You never see it."
        divider={false}
      />
      <View style={styles.settingControls}>
        <SegmentedControl
          label="Email verification"
          options={EMAIL_MODE_OPTIONS}
          value={form.emailMode}
          onChange={(emailMode) => onChange({ emailMode })}
        />
        {form.emailMode === 'domains' && <ChipListField field="allowedDomains" {...formProps} />}
      </View>
    </View>
  );
}
