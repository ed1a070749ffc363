import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../test/httpStub';
import {
  pressButton,
  renderNavigator,
  REPLY_TOKEN,
  startSubmitterApp,
  THREAD_ROUTE,
} from '../../../../test/submitterApp';
import { runAction } from '../../../../test/testApp';
import { useConfirmationStore } from '../../../store/confirmation';
import { savedReplyStore } from '../../../store/submitter/savedReplies';
import { importThread } from '../../../store/submitter/threads';

test.each([
  ['cancelling', false, 1],
  ['confirming', true, 0],
])(
  'Forget on a deleted thread follows the answer when %s',
  async (_description, isConfirmed, expectedCount) => {
    const { server, services } = await startSubmitterApp();
    await importThread(REPLY_TOKEN);
    server.on(THREAD_ROUTE, () => buildErrorResponse(404, 'not_found'));
    await renderNavigator(services, '/replies');
    fireEvent.press(screen.getByText('No longer in the box'));

    await pressButton('Forget on this phone');
    await runAction(() => useConfirmationStore.getState().request!.resolve(isConfirmed));

    expect(savedReplyStore.getRecords()).toHaveLength(expectedCount);
  },
);
