import { addWeeks } from 'date-fns/addWeeks';
import { isFuture } from 'date-fns/isFuture';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Column, ErrorText, IconButton, ListRow, Row } from '../../../../components';
import { formatDateTime } from '../../../../format/dates';
import { getServices } from '../../../../services';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';
import { useEditorStyles } from '../useEditorStyles';

const DEFAULT_EXPIRY_HOUR = 17;

function getPickerValue(expiresAt: string | null): Date {
  if (expiresAt !== null && isFuture(expiresAt)) return new Date(expiresAt);
  return setHours(addWeeks(startOfToday(), 1), DEFAULT_EXPIRY_HOUR);
}

export function ExpiryField({ form: { expiresAt }, errors, onChange }: FormProps): ReactElement {
  const { DatePicker } = getServices();
  const styles = useEditorStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <ScrollTarget field="expiresAt" style={styles.setting}>
      <Row>
        <Column fill>
          <ListRow
            icon={Clock}
            title="Closes"
            description={expiresAt === null ? undefined : formatDateTime(expiresAt)}
            value={expiresAt === null ? 'Never' : undefined}
            chevron={expiresAt === null}
            divider={false}
            onPress={() => setIsPickerVisible(true)}
          />
        </Column>
        {expiresAt !== null && (
          <View style={styles.settingButton}>
            <IconButton
              icon={X}
              size="md"
              label="Remove the closing time"
              onPress={() => onChange({ expiresAt: null })}
            />
          </View>
        )}
      </Row>
      {errors.expiresAt !== undefined && (
        <View style={styles.settingControls}>
          <ErrorText message={errors.expiresAt} />
        </View>
      )}
      <DatePicker
        mode="datetime"
        visible={isPickerVisible}
        value={getPickerValue(expiresAt)}
        minimumDate={startOfToday()}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          onChange({ expiresAt: date.toISOString() });
        }}
      />
    </ScrollTarget>
  );
}
