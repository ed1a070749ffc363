import type { ReactElement } from 'react';

import { TextButton, TextField, type TextFieldProps } from '../../components';

interface ListEntryFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onAdd: (text: string) => void;
  buttonLabel?: string;
}

/** Takes one entry or a pasted list. It is multiline so that a paste keeps its line breaks. */
export function ListEntryField({
  onAdd,
  onChangeText,
  buttonLabel = 'Add',
  ...fieldProps
}: ListEntryFieldProps): ReactElement {
  const addText = (): void => onAdd(fieldProps.value);
  return (
    <TextField
      multiline
      maxLines={4}
      placeholder="Type or paste a list"
      returnKeyType="done"
      submitBehavior="submit"
      trailing={<TextButton label={buttonLabel} onPress={addText} />}
      onChangeText={(text) => (text.endsWith('\n') ? onAdd(text.trim()) : onChangeText(text))}
      onSubmitEditing={addText}
      {...fieldProps}
    />
  );
}
