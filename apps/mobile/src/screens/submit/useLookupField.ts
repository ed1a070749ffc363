import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import { parseReplyToken } from '../../store/submitter/replyToken';
import { useAsyncAction } from '../common/useAsyncAction';

interface LookupFieldOptions<Value> {
  /** Returns null if `text` is invalid. */
  parseText: (text: string) => Value | null;
  invalidMessage: string;
  onSubmit: (value: Value) => Promise<void>;
}

interface LookupField {
  fieldProps: {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  buttonProps: { busy: boolean; onPress: () => void };
}

function getLookupErrorMessage(error: ApiError): string {
  return error.code === 'not_found'
    ? 'No suggestion has that reply code. It may be mistyped, or the suggestion was deleted.'
    : getErrorMessage(error);
}

/** The state of a field that takes a link or a code, and of the button that opens it. */
export function useLookupField<Value>({
  parseText,
  invalidMessage,
  onSubmit,
}: LookupFieldOptions<Value>): LookupField {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const { run, isBusy, error, clearError } = useAsyncAction(async () => {
    const value = parseText(text);
    setIsInvalid(value === null);
    if (value === null) return;
    await onSubmit(value);
    // A reply token is a secret, so it does not stay on screen.
    if (parseReplyToken(text) !== null) setText('');
  });

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
    clearError();
  }

  return {
    fieldProps: {
      value: text,
      error: isInvalid ? invalidMessage : error && getLookupErrorMessage(error),
      onChangeText: changeText,
      onSubmitEditing: run,
    },
    buttonProps: { busy: isBusy, onPress: run },
  };
}
