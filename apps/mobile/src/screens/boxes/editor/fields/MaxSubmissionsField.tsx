import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorText, ListRow, TextField, useFontScale } from '../../../../components';
import { formatNumber } from '../../../../format/numbers';
import { parseMaxSubmissions } from '../boxForm';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';
import { useEditorStyles } from '../useEditorStyles';

const INPUT_WIDTH = 100;
/** Above this text scale the input no longer fits beside its label. */
const MAX_INLINE_FONT_SCALE = 1.2;

function describeCapacity(
  submissionCount: number,
  maxSubmissions: number | null,
): string | undefined {
  if (submissionCount === 0) return undefined;
  const isFull = maxSubmissions !== null && maxSubmissions <= submissionCount;
  return `${formatNumber(submissionCount)} so far${isFull ? ', so the box is full' : ''}`;
}

interface MaxSubmissionsFieldProps extends FormProps {
  submissionCount: number;
}

export function MaxSubmissionsField({
  form,
  errors,
  onChange,
  submissionCount,
}: MaxSubmissionsFieldProps): ReactElement {
  const styles = useEditorStyles();
  const isInline = useFontScale() <= MAX_INLINE_FONT_SCALE;
  const input = (
    <TextField
      hideLabel
      label="Maximum suggestions"
      inputMode="numeric"
      placeholder="No limit"
      returnKeyType="done"
      value={form.maxSubmissions}
      onChangeText={(maxSubmissions) => onChange({ maxSubmissions })}
    />
  );
  return (
    <ScrollTarget field="maxSubmissions" style={styles.setting}>
      <ListRow
        icon={Inbox}
        title="Maximum suggestions"
        description={describeCapacity(submissionCount, parseMaxSubmissions(form.maxSubmissions))}
        divider={false}
        trailing={isInline && <View style={{ width: INPUT_WIDTH }}>{input}</View>}
      />
      {!isInline && <View style={styles.settingControls}>{input}</View>}
      {errors.maxSubmissions !== undefined && (
        <View style={styles.settingControls}>
          <ErrorText message={errors.maxSubmissions} />
        </View>
      )}
    </ScrollTarget>
  );
}
