import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../test/httpStub';
import {
  pressButton,
  renderNavigator,
  REPLY_TOKEN,
  SLUG,
  startSubmitterApp,
  THREAD_ROUTE,
} from '../../../../test/submitterApp';
import { advanceTime, runAction } from '../../../../test/testApp';
import { useConfirmationStore } from '../../../store/confirmation';
import { savedReplyStore } from '../../../store/submitter/savedReplies';
import { importThread } from '../../../store/submitter/threads';

test('a link to another screen closes the open menu', async () => {
  const { services } = await startSubmitterApp();
  await importThread(REPLY_TOKEN);
  await renderNavigator(services, '/replies');
  fireEvent.press(screen.getByText('Could stand-up be shorter?'));
  await pressButton('More');
  const menuItem = screen.getByText('Withdraw suggestion');
  const [openLink] = jest.mocked(services.links.subscribe).mock.lastCall!;

  await runAction(() => openLink(`${services.config.serverUrl}/b/${SLUG}`));
  await advanceTime(1_000);

  expect(menuItem).not.toBeOnTheScreen();
});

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
