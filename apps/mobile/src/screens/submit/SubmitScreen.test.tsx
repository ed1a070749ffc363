import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/httpStub';
import {
  buildPublicBox,
  pressButton,
  renderNavigator,
  SLUG,
  startSubmitterApp,
  SUBMIT_ROUTE,
} from '../../../test/submitterApp';
import { advanceTime, runAction } from '../../../test/testApp';
import type { PublicBox } from '../../api/generated';
import { updateDraft } from '../../store/submitter/drafts';
import { LOCK_DURATION_MS } from '../../store/submitter/passwordLocks';

async function renderSubmitScreen(overrides?: Partial<PublicBox>) {
  const app = await startSubmitterApp(buildPublicBox(overrides));
  await renderNavigator(app.services, `/b/${SLUG}`);
  return app;
}

test.each([
  [false, 1],
  [true, 0],
])(
  'with whiteLabel %s, the logo and the app name each appear %i times',
  async (whiteLabel, count) => {
    await renderSubmitScreen({ whiteLabel });

    expect(screen.queryAllByLabelText('Unsaid')).toHaveLength(count);
    expect(screen.queryAllByText(/Unsaid/)).toHaveLength(count);
  },
);

test('typing a name changes the button and the privacy summary', async () => {
  await renderSubmitScreen({ identityMode: 'optional_name' });

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam');

  expect(screen.getByRole('button', { name: 'Send with my name' })).toBeOnTheScreen();
  expect(screen.getByText(/The owner sees the name you gave/)).toBeOnTheScreen();
});

test('a short text shows a field error and is not sent', async () => {
  const { server } = await renderSubmitScreen();
  fireEvent.changeText(screen.getByLabelText('Your suggestion'), 'Too short');

  await pressButton('Send anonymously');

  expect(screen.getByRole('alert')).toHaveTextContent('Write at least 10 characters.');
  expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('following the link again replaces the reply code with an empty form', async () => {
  const { services } = await renderSubmitScreen();
  fireEvent.changeText(screen.getByLabelText('Your suggestion'), 'Could stand-up be shorter?');
  await pressButton('Send anonymously');
  const [openLink] = jest.mocked(services.links.subscribe).mock.lastCall!;

  await runAction(() => openLink(`${services.config.serverUrl}/b/${SLUG}`));
  await advanceTime();

  expect(screen.getByLabelText('Your suggestion')).toHaveDisplayValue('');
});

test('the password field returns when the lock expires', async () => {
  const { server } = await renderSubmitScreen({ hasPassword: true });
  server.on('POST /public/boxes/:slug/password', () =>
    buildErrorResponse(429, 'password_locked', { retryAfterSeconds: 900 }),
  );
  fireEvent.changeText(screen.getByLabelText('Password'), 'incorrect');
  await pressButton('Continue');
  expect(screen.getByText('15:00')).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + LOCK_DURATION_MS);
  await advanceTime(1_000);

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('a failed storage read blocks the form until Retry succeeds', async () => {
  const { services, restartApp } = await startSubmitterApp();
  updateDraft(SLUG, 'Question', { body: 'An earlier draft' });
  jest.spyOn(AsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await restartApp();
  await renderNavigator(services, `/b/${SLUG}`);
  expect(screen.queryByLabelText('Your suggestion')).toBeNull();

  await pressButton('Retry');

  expect(screen.getByLabelText('Your suggestion')).toHaveDisplayValue('An earlier draft');
});
