import { countCharacters, getExcessLengthError } from '../../../format/text';
import type { DraftFields } from '../../../store/submitter/drafts';

const MIN_BODY_LENGTH = 10;
export const MAX_BODY_LENGTH = 2_000;
const MAX_DISPLAY_NAME_LENGTH = 60;

/** User-facing messages by field. */
interface FieldErrors {
  body: string | null;
  displayName: string | null;
}

export function validateFields({ body, displayName }: DraftFields): FieldErrors {
  return {
    body:
      countCharacters(body) < MIN_BODY_LENGTH
        ? `Write at least ${MIN_BODY_LENGTH} characters.`
        : getExcessLengthError(body, MAX_BODY_LENGTH),
    displayName: getExcessLengthError(displayName, MAX_DISPLAY_NAME_LENGTH),
  };
}
