import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IdentityMode } from '../../../../api/generated';
import { Field, type Option, SegmentedControl, TextField } from '../../../../components';
import { getCounterProps } from '../../../../format/text';
import { BOX_LIMITS } from '../../boxValidation';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';
import { useEditorStyles } from '../useEditorStyles';
import { ChipListField } from './ChipListField';

const IDENTITY_OPTIONS: Option<IdentityMode>[] = [
  { value: 'anonymous', label: 'Always anonymous' },
  { value: 'optional_name', label: 'Name is optional' },
];

const IDENTITY_HINTS: Record<IdentityMode, string> = {
  anonymous: 'Nobody is asked for a name.',
  optional_name: 'People can sign a suggestion, or leave the name empty.',
};

export function ContentFields(formProps: FormProps): ReactElement {
  const { form, errors, onChange } = formProps;
  const styles = useEditorStyles();
  const descriptionNote = form.description
    ? getCounterProps(form.description, BOX_LIMITS.maxDescriptionLength)
    : { note: 'Optional' };
  return (
    <View style={styles.fieldGroup}>
      <ScrollTarget field="question">
        <TextField
          label="Question"
          variant="title"
          multiline
          minLines={2}
          placeholder="What do you want to ask?"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={form.question}
          error={errors.question}
          onChangeText={(question) => onChange({ question })}
          {...getCounterProps(form.question, BOX_LIMITS.maxQuestionLength)}
        />
      </ScrollTarget>
      <ScrollTarget field="description">
        <TextField
          label="Description"
          multiline
          minLines={2}
          maxLines={8}
          placeholder="Say who reads the suggestions, and what happens next."
          value={form.description}
          error={errors.description}
          onChangeText={(description) => onChange({ description })}
          {...descriptionNote}
        />
      </ScrollTarget>
      <Field
        label="Categories"
        note={`${form.categories.items.length} / ${BOX_LIMITS.maxCategoryCount}`}
      >
        <ChipListField field="categories" {...formProps} />
      </Field>
      <Field label="Identity" hint={IDENTITY_HINTS[form.identityMode]}>
        <SegmentedControl
          label="Identity"
          options={IDENTITY_OPTIONS}
          value={form.identityMode}
          onChange={(identityMode) => onChange({ identityMode })}
        />
      </Field>
    </View>
  );
}
