import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import type { BoxInput } from '../../../store/boxes';

/** The fields that can show an error, in screen order. */
const EDITOR_FIELDS = [
  'question',
  'description',
  'categories',
  'password',
  'allowedDomains',
  'maxSubmissions',
  'expiresAt',
  'slug',
  'brandColor',
  'logo',
] as const;

export type EditorField = (typeof EDITOR_FIELDS)[number];

/** User-facing messages. `form` is a failure that concerns no single field. */
export type BoxFormErrors = Partial<Record<EditorField | 'form', string>>;

export function findFirstInvalidField(errors: BoxFormErrors): EditorField | undefined {
  return EDITOR_FIELDS.find((field) => errors[field] !== undefined);
}

/** Returns an error for each change that cannot wait in the write queue. */
export function getOfflineErrors(changes: BoxInput, hasLogoChange: boolean): BoxFormErrors {
  const errors: BoxFormErrors = {};
  if (typeof changes.password === 'string') {
    errors.password = 'Setting a password needs a connection, as it’s never kept on this phone.';
  }
  if (hasLogoChange) errors.logo = 'Changing the logo needs a connection.';
  return errors;
}

/** Assigns a rejected save to the field that caused it, where the server names one. */
export function getServerErrors(error: ApiError): BoxFormErrors {
  if (error.code === 'slug_taken') return { slug: getErrorMessage(error) };
  const fieldPaths = Object.keys(error.fields);
  const field = EDITOR_FIELDS.find((name) => fieldPaths.some((path) => path.startsWith(name)));
  if (field === 'allowedDomains') {
    return { allowedDomains: 'One of these can’t be an email domain. Check the spelling.' };
  }
  return { [field ?? 'form']: getErrorMessage(error) };
}
