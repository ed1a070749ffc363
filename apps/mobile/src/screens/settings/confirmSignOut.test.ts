import { startTestApp } from '../../../test/testApp';
import { cancelConfirmation, useConfirmationStore } from '../../store/confirmation';
import { setReplyDraft } from '../../store/unsentText';
import { confirmSignOut } from './confirmSignOut';

function openSignOutDialog() {
  void confirmSignOut();
  return useConfirmationStore.getState().request;
}

afterEach(cancelConfirmation);

test('signing out is not destructive if nothing is unsent', async () => {
  await startTestApp();

  expect(openSignOutDialog()?.destructive).toBe(false);
});

test('signing out warns about a reply draft', async () => {
  await startTestApp();
  setReplyDraft('suggestion-1', 'We could');

  expect(openSignOutDialog()?.message).toContain('You will lose the replies');
});
