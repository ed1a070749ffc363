import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildPublicBox,
  pressButton,
  renderNavigator,
  startSubmitterApp,
  SUBMIT_ROUTE,
} from '../../../test/submitterApp';
import { advanceTime } from '../../../test/testApp';

/** Phones hold these exact records. Never edit them: add a migration and a new fixture. */
const VERSION_1_RECORDS = {
  'unsaid.submitter.draft.k7m2q9xd': `{"version": 1, "value": {
    "slug": "k7m2q9xd",
    "question": "What should we change?",
    "replyToken": "0123456789ABCDEFGHJKMNPQRS",
    "isDeliveryUnknown": false,
    "body": "We need a quiet room.",
    "category": "Office",
    "displayName": "Sam"
  }}`,
  'unsaid.submitter.savedReply.7K2M9XQ4TB0HV6RD8WN3FJ5CZA': `{"version": 1, "value": {
    "replyToken": "7K2M9XQ4TB0HV6RD8WN3FJ5CZA",
    "savedAt": "2026-03-02T09:12:30.000Z",
    "suggestionId": "suggestion-1",
    "boxSlug": "k7m2q9xd",
    "question": "What should we change?",
    "body": "Could stand-up be shorter?",
    "displayName": null,
    "resolutionStatus": "planned",
    "createdAt": "2026-03-02T09:00:00Z",
    "replyCount": 2,
    "seenReplyCount": 1,
    "isDeleted": false
  }}`,
  'unsaid.submitter.followUpDraft.7K2M9XQ4TB0HV6RD8WN3FJ5CZA':
    '{"version": 1, "value": "One more thing"}',
  'unsaid.submitter.unsentFollowUp.message-1': `{"version": 1, "value": {
    "id": "message-1",
    "replyToken": "7K2M9XQ4TB0HV6RD8WN3FJ5CZA",
    "body": "Any news?",
    "createdAtMs": 1772445600000
  }}`,
  'unsaid.submitter.passwordLock.k7m2q9xd':
    '{"version": 1, "value": {"remainingAttempts": 5, "lockedUntilMs": 1772446500000}}',
};

async function renderFromVersion1(path: string, box = buildPublicBox()) {
  await AsyncStorage.setMany(VERSION_1_RECORDS);
  const app = await startSubmitterApp(box);
  jest.setSystemTime(Date.parse('2026-03-02T10:00:00Z'));
  // A refresh would replace the stored summary with the server's.
  if (path === '/replies') await app.setConnected(false);
  await renderNavigator(app.services, path);
  return app;
}

async function renderThreadFromVersion1() {
  await renderFromVersion1('/replies');
  fireEvent.press(screen.getByText('Could stand-up be shorter?'));
  await advanceTime();
}

test('a version 1 draft is sent with its reply token', async () => {
  const box = buildPublicBox({ categories: ['Office'], identityMode: 'optional_name' });
  const { server } = await renderFromVersion1('/b/k7m2q9xd', box);

  await pressButton('Send with my name');

  expect(server.getRequests(SUBMIT_ROUTE)[0]?.body).toEqual({
    replyToken: '0123456789ABCDEFGHJKMNPQRS',
    body: 'We need a quiet room.',
    category: 'Office',
    displayName: 'Sam',
  });
});

test('a version 1 saved reply is listed in My replies', async () => {
  await renderFromVersion1('/replies');

  expect(screen.getByRole('button', { name: /stand-up/ })).toHaveTextContent(
    /Planned.*New reply.*What should we change\?.*2 replies/,
  );
});

test('a version 1 follow-up draft fills the composer', async () => {
  await renderThreadFromVersion1();

  expect(screen.getByLabelText('Follow up anonymously')).toHaveDisplayValue('One more thing');
});

test('a version 1 unsent follow-up is shown in its thread', async () => {
  await renderThreadFromVersion1();

  expect(screen.getByText('Any news?')).toBeOnTheScreen();
});

test('a version 1 password lock shows its countdown', async () => {
  await renderFromVersion1('/b/k7m2q9xd', buildPublicBox({ hasPassword: true }));

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});
