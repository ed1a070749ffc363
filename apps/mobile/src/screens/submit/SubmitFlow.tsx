import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { draftStore, EMPTY_DRAFT_FIELDS, updateDraft } from '../../store/submitter/drafts';
import { OfflineBanner } from '../common/OfflineBanner';
import { CodeStep } from './access/CodeStep';
import { EmailStep } from './access/EmailStep';
import { LockablePasswordStep } from './access/LockablePasswordStep';
import { confirmDiscardDraft } from './confirmations';
import { SuggestionForm } from './form/SuggestionForm';
import { SubmitFrame } from './layout/SubmitFrame';
import { type SubmitFlowOptions, useSubmitFlow } from './useSubmitFlow';

interface SubmitFlowProps extends SubmitFlowOptions {
  /** The slug in the link, which may be an earlier slug of the box. */
  slug: string;
}

export function SubmitFlow({ slug, ...options }: SubmitFlowProps): ReactElement {
  const { box, step, email, ...actions } = useSubmitFlow(options);
  const draft = draftStore.useRecord(slug);
  const notices = (
    <>
      <OfflineBanner description="Your draft stays on this phone" />
      {step !== 'form' && draft && (
        <Banner
          icon={FileCheck}
          iconColor="success"
          title="Your draft is safe"
          description="You can send it after this check."
        />
      )}
    </>
  );
  return (
    <SubmitFrame box={box} notice={notices}>
      {step === 'password' && <LockablePasswordStep box={box} onSubmit={actions.submitPassword} />}
      {step === 'email' && <EmailStep box={box} onSubmit={actions.submitEmail} />}
      {step === 'code' && (
        <CodeStep
          box={box}
          email={email}
          onSubmit={actions.submitCode}
          onResend={() => actions.submitEmail(email)}
          onChangeEmail={actions.changeEmail}
        />
      )}
      {step === 'form' && (
        <SuggestionForm
          box={box}
          fields={draft ?? EMPTY_DRAFT_FIELDS}
          onChange={(changes) => updateDraft(slug, box.question, changes)}
          onSend={async () => draft && actions.submitDraft(draft)}
          onDiscard={() => draft && confirmDiscardDraft(draft)}
        />
      )}
    </SubmitFrame>
  );
}
