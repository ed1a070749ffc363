import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import type { PublicBox } from '../../../api/generated';
import { Button, Column, ErrorText, Text, TextField } from '../../../components';
import { getCounterProps } from '../../../format/text';
import { type DraftFields, isDraftEmpty } from '../../../store/submitter/drafts';
import { getSubmittedFields } from '../../../store/submitter/submission';
import { useAsyncAction } from '../../common/useAsyncAction';
import { StepBody } from '../layout/StepBody';
import { CategoryField } from './CategoryField';
import { ContactDetailNote } from './ContactDetailNote';
import { getContactDetailNote } from './contactDetails';
import { PrivacySummary } from './PrivacySummary';
import { MAX_BODY_LENGTH, validateFields } from './validation';

const MIN_BODY_LINES = 6;

interface SuggestionFormProps {
  box: PublicBox;
  fields: DraftFields;
  onChange: (changes: Partial<DraftFields>) => void;
  /** Called only with valid `fields`. */
  onSend: () => Promise<void>;
  onDiscard: () => void;
}

export function SuggestionForm({
  box,
  fields,
  onChange,
  onSend,
  onDiscard,
}: SuggestionFormProps): ReactElement {
  const bodyInputRef = useRef<TextInput>(null);
  const nameInputRef = useRef<TextInput>(null);
  const [showErrors, setShowErrors] = useState(false);
  const sendAction = useAsyncAction(onSend);
  const submittedFields = getSubmittedFields(box, fields);
  const errors = validateFields(submittedFields);
  const isNamed = submittedFields.displayName !== '';
  const contactDetailNote = getContactDetailNote(fields.body);

  function validateAndSend(): void {
    setShowErrors(Boolean(errors.body ?? errors.displayName));
    if (errors.body) bodyInputRef.current?.focus();
    else if (errors.displayName) nameInputRef.current?.focus();
    else void sendAction.run();
  }

  const actions = (
    <>
      {contactDetailNote && <ContactDetailNote message={contactDetailNote} />}
      {sendAction.error && !isDraftEmpty(fields) && <SendError error={sendAction.error} />}
      <Button
        label={isNamed ? 'Send with my name' : 'Send anonymously'}
        busy={sendAction.isBusy}
        onPress={validateAndSend}
      />
    </>
  );

  return (
    <StepBody box={box} showDescription actions={actions}>
      {box.categories.length > 0 && (
        <CategoryField
          categories={box.categories}
          value={fields.category}
          onChange={(category) => onChange({ category })}
        />
      )}
      <TextField
        ref={bodyInputRef}
        label="Your suggestion"
        placeholder="Say what’s on your mind"
        autoComplete="off"
        multiline
        minLines={MIN_BODY_LINES}
        value={fields.body}
        error={showErrors ? errors.body : null}
        onChangeText={(body) => onChange({ body })}
        {...getCounterProps(fields.body, MAX_BODY_LENGTH)}
      />
      {box.identityMode === 'optional_name' && (
        <TextField
          ref={nameInputRef}
          label="Your name"
          note="Optional"
          placeholder="Leave empty to stay anonymous"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={fields.displayName}
          error={errors.displayName}
          onChangeText={(displayName) => onChange({ displayName })}
        />
      )}
      <Column gap="sm">
        <PrivacySummary box={box} isNamed={isNamed} />
        {!isDraftEmpty(fields) && (
          <Button
            label="Discard draft"
            variant="text"
            disabled={sendAction.isBusy}
            onPress={onDiscard}
          />
        )}
      </Column>
    </StepBody>
  );
}

function SendError({ error }: { error: ApiError }): ReactElement {
  const hasBoxChanged = 'category' in error.fields || 'displayName' in error.fields;
  const message = hasBoxChanged
    ? 'This box has just changed. Check the form and send again.'
    : getErrorMessage(error);
  return (
    <Column>
      <ErrorText message={message} align="center" />
      <Text variant="caption" color="textSecondary" align="center">
        Your draft is kept on this phone.
      </Text>
    </Column>
  );
}
