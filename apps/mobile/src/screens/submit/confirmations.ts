import { getErrorMessage } from '../../api/errorMessages';
import { requestConfirmation } from '../../store/confirmation';
import { discardDraft, type Draft } from '../../store/submitter/drafts';
import { savedReplyStore } from '../../store/submitter/savedReplies';
import { forgetThread, withdrawSuggestion } from '../../store/submitter/threads';
import { showToast } from '../../store/toast';

export async function confirmDiscardDraft({ slug, isDeliveryUnknown }: Draft): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Discard this draft?',
    message: isDeliveryUnknown
      ? 'Your last try may have reached the box. If it did, you won’t be able to read replies to it.'
      : 'What you wrote will be deleted from this phone.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (isConfirmed) discardDraft(slug);
}

export async function confirmForgetThread(replyToken: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Forget on this phone?',
    message: savedReplyStore.getRecord(replyToken)?.isDeleted
      ? 'Your copy of what you wrote will be deleted from this phone.'
      : 'Your suggestion stays in the box. Without a copy of the reply code, you can’t read replies or withdraw it.',
    confirmLabel: 'Forget',
    destructive: true,
  });
  if (isConfirmed) {
    forgetThread(replyToken);
    showToast({ message: 'Forgotten on this phone' });
  }
}

export async function confirmWithdrawSuggestion(replyToken: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Withdraw this suggestion?',
    message:
      'It is deleted for good, with the whole conversation. The owner may already have read it.',
    confirmLabel: 'Withdraw',
    destructive: true,
  });
  if (!isConfirmed) return;
  try {
    await withdrawSuggestion(replyToken);
    showToast({ message: 'Suggestion withdrawn' });
  } catch (error) {
    showToast({ message: `It wasn’t withdrawn. ${getErrorMessage(error)}` });
  }
}
