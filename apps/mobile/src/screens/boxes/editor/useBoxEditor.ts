import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { getErrorMessage } from '../../../api/errorMessages';
import { toApiError } from '../../../api/errors';
import type { BoxStatus, PublicBox } from '../../../api/generated';
import { omitKeys } from '../../../offline/collections';
import { useAccount } from '../../../store/account';
import { createBox, deleteLogo, updateBox, uploadLogo, useBox } from '../../../store/boxes';
import { useIsOffline } from '../../../store/connectivity';
import { discardRejectedBoxEdit, useRejectedBoxEdits } from '../../../store/unsentText';
import type { BoxRouteParams } from '../routes';
import { validateBoxInput } from '../boxValidation';
import { type BoxForm, createBoxForm, getChangedFields, toPreviewBox } from './boxForm';
import {
  type BoxFormErrors,
  findFirstInvalidField,
  getOfflineErrors,
  getServerErrors,
} from './boxFormErrors';

/** What each section of the editor receives. */
export interface FormProps {
  form: BoxForm;
  errors: BoxFormErrors;
  /** Applies `changes`, and clears the errors of their fields. */
  onChange: (changes: Partial<BoxForm>) => void;
}

interface BoxEditor {
  boxId: string;
  /** Undefined until the box has been created. */
  savedStatus: BoxStatus | undefined;
  formProps: FormProps;
  hasUnsavedChanges: boolean;
  getPreviewBox: () => PublicBox;
  /** Resolves to the errors now shown, or to null once everything is saved or queued. */
  saveBox: (options: { publish: boolean }) => Promise<BoxFormErrors | null>;
}

function saveLogo(boxId: string, logo: BoxForm['logo']): Promise<void> {
  return logo && 'formDataPart' in logo ? uploadLogo(boxId, logo) : deleteLogo(boxId);
}

export function useBoxEditor(params: BoxRouteParams['BoxEditor']): BoxEditor {
  const [boxId] = useState(() => params.boxId ?? createUuid());
  const box = useBox(boxId);
  const rejectedEdit = useRejectedBoxEdits().find((edit) => edit.boxId === boxId);
  const features = useAccount()?.limits.features ?? [];
  const isOffline = useIsOffline();
  // A snapshot, because `box` also reflects writes in flight and edits from other phones.
  const [saved, setSaved] = useState(() => ({ form: createBoxForm(box), status: box?.status }));
  const [initialForm] = useState(() => createBoxForm(box, rejectedEdit?.fields ?? params.template));
  const [form, setForm] = useState(initialForm);
  const [errors, setErrors] = useState<BoxFormErrors>({});

  const changes = getChangedFields(form, saved.form, features);
  const hasLogoChange = form.logo?.uri !== saved.form.logo?.uri;

  function changeForm(formChanges: Partial<BoxForm>): void {
    setForm((currentForm) => ({ ...currentForm, ...formChanges }));
    setErrors((currentErrors) => omitKeys(currentErrors, ['form', ...Object.keys(formChanges)]));
  }

  async function sendChanges(publish: boolean): Promise<BoxFormErrors | null> {
    const input = publish ? { ...changes, status: 'active' as const } : changes;
    const isNewBox = !box && saved.status === undefined;
    const newBoxInput = { question: '', ...input };
    const inputErrors = {
      ...(isOffline && getOfflineErrors(input, hasLogoChange)),
      ...validateBoxInput(isNewBox ? newBoxInput : input),
    };
    if (findFirstInvalidField(inputErrors)) return inputErrors;

    try {
      if (isNewBox) await createBox(boxId, newBoxInput);
      else if (Object.keys(input).length > 0) await updateBox(boxId, input);
    } catch (error) {
      return getServerErrors(toApiError(error));
    }
    discardRejectedBoxEdit(boxId);

    try {
      if (hasLogoChange) await saveLogo(boxId, form.logo);
      return null;
    } catch (error) {
      const status = input.status ?? saved.status ?? 'draft';
      setSaved({ form: { ...form, logo: saved.form.logo }, status });
      return { logo: `Your box is saved, but not this logo. ${getErrorMessage(error)}` };
    }
  }

  return {
    boxId,
    savedStatus: saved.status,
    formProps: { form, errors, onChange: changeForm },
    hasUnsavedChanges: form !== initialForm && (hasLogoChange || Object.keys(changes).length > 0),
    getPreviewBox: () => toPreviewBox(form, features),
    async saveBox({ publish }) {
      const saveErrors = await sendChanges(publish);
      setErrors(saveErrors ?? {});
      return saveErrors;
    },
  };
}
