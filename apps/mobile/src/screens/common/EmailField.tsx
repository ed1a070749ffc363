import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import { TextField, type TextFieldProps } from '../../components';

export function getEmailErrorMessage(error: ApiError): string {
  return error.code === 'validation_failed'
    ? 'Enter a full email address, like sam@example.com.'
    : getErrorMessage(error);
}

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="send"
      {...fieldProps}
    />
  );
}
