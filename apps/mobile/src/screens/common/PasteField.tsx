import type { ReactElement } from 'react';

import { TextButton, TextField, type TextFieldProps } from '../../components';
import { getServices } from '../../services';
import { showToast } from '../../store/toast';

interface PasteFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/** A field for a link or a code, with a Paste button. */
export function PasteField(fieldProps: PasteFieldProps): ReactElement {
  async function pasteText(): Promise<void> {
    const text = (await getServices().clipboard.readText()).trim();
    if (text) fieldProps.onChangeText(text);
    else showToast({ message: 'There is nothing to paste yet.' });
  }

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      trailing={<TextButton label="Paste" onPress={pasteText} />}
      {...fieldProps}
    />
  );
}
