import { useState } from 'react';

import { type ApiError, toApiError } from '../../api/errors';
import type { PublicBox } from '../../api/generated';
import { getServices } from '../../services';
import {
  fetchBox,
  requestEmailCode,
  verifyEmailCode,
  verifyPassword,
} from '../../store/submitter/access';
import type { Draft } from '../../store/submitter/drafts';
import { type Delivery, sendDraft } from '../../store/submitter/submission';
import { getFirstStep, getNextStep, type SubmitStep } from './submitSteps';

export interface SubmitFlowOptions {
  initialBox: PublicBox;
  channelToken?: string;
  onUnavailable: (error: ApiError) => void;
  onDelivered: (delivery: Delivery) => void;
}

/** Each action rejects only with an error that the current step has to show. */
interface SubmitFlowState {
  box: PublicBox;
  step: SubmitStep;
  /** The recipient of the latest code. */
  email: string;
  submitPassword: (password: string) => Promise<void>;
  submitEmail: (email: string) => Promise<void>;
  submitCode: (code: string) => Promise<void>;
  submitDraft: (draft: Draft) => Promise<void>;
  changeEmail: () => void;
}

/** Moves through a box's gates to its form. The email and the access token stay in memory. */
export function useSubmitFlow(options: SubmitFlowOptions): SubmitFlowState {
  const { initialBox, channelToken, onUnavailable, onDelivered } = options;
  const [box, setBox] = useState(initialBox);
  const [step, setStep] = useState(getFirstStep(initialBox));
  const [accessToken, setAccessToken] = useState<string>();
  const [{ email, attemptId }, setVerification] = useState({ email: '', attemptId: '' });

  // The owner can edit the box at any time, so an error may mean that `box` is stale.
  async function handleRequestError(caughtError: unknown): Promise<void> {
    const error = toApiError(caughtError);
    switch (error.code) {
      case 'box_closed':
      case 'not_found':
        onUnavailable(error);
        return;
      case 'password_required':
      case 'email_verification_required':
        setBox(await fetchBox(box.slug));
        setStep(error.code === 'password_required' ? 'password' : 'email');
        return;
      case 'conflict': // The email routes answer this once the email gate is off.
        setBox(await fetchBox(box.slug));
        setStep('form');
        return;
      case 'domain_not_allowed':
      case 'validation_failed':
        setBox(await fetchBox(box.slug));
        throw error;
      default:
        throw error;
    }
  }

  async function submitPassword(password: string): Promise<void> {
    setAccessToken(await verifyPassword(box.slug, password));
    setStep(getNextStep(box, 'password'));
  }

  async function submitEmail(recipient: string): Promise<void> {
    const newAttemptId = await requestEmailCode(box.slug, { email: recipient, accessToken });
    setVerification({ email: recipient, attemptId: newAttemptId });
    setStep('code');
  }

  async function submitCode(code: string): Promise<void> {
    setAccessToken(await verifyEmailCode(box.slug, { attemptId, code, accessToken }));
    setStep('form');
  }

  async function submitDraft(draft: Draft): Promise<void> {
    onDelivered(await sendDraft(box, draft, { accessToken, channelToken }));
    getServices().haptics.playSuccess();
  }

  return {
    box,
    step,
    email,
    submitPassword: (password) => submitPassword(password).catch(handleRequestError),
    submitEmail: (recipient) => submitEmail(recipient).catch(handleRequestError),
    submitCode: (code) => submitCode(code).catch(handleRequestError),
    submitDraft: (draft) => submitDraft(draft).catch(handleRequestError),
    changeEmail: () => setStep('email'),
  };
}
