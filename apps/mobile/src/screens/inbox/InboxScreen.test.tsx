import { fireEvent, screen } from '@testing-library/react-native';

import { buildBox, buildSuggestion } from '../../../test/factories';
import type { FakeServices } from '../../../test/fakeServices';
import { pressButton, renderNavigator } from '../../../test/submitterApp';
import { runAction, startTestApp, waitForRefresh } from '../../../test/testApp';
import { setInboxFilters } from '../../store/inbox';
import { updateSuggestions } from '../../store/suggestionActions';

const BODY = 'Laptops are too slow.';
const row = buildSuggestion({ body: BODY });

async function renderInbox() {
  const app = await startTestApp({ boxes: [buildBox({ submissionCount: 2 })], suggestions: [row] });
  await renderNavigator(app.services, '/inbox');
  await waitForRefresh();
  return app;
}

async function openLink({ links }: FakeServices, url: string) {
  await runAction(() => jest.mocked(links.subscribe).mock.lastCall?.[0](url));
  await waitForRefresh();
}

function selectRow() {
  fireEvent(screen.getByText(BODY), 'longPress');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
}

test('opening the inbox from a link closes an active search', async () => {
  const { services } = await renderInbox();
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search suggestions'), 'parking');
  await waitForRefresh();

  await openLink(services, 'unsaid://inbox');

  expect(screen.queryByLabelText('Search suggestions')).toBeNull();
  expect(screen.getByText(BODY)).toBeOnTheScreen();
});

test('leaving the inbox ends multi-select', async () => {
  const { services } = await renderInbox();
  selectRow();

  await openLink(services, 'unsaid://replies');
  await openLink(services, 'unsaid://inbox');

  expect(screen.queryByText('1 selected')).toBeNull();
});

test('a selected row that leaves the list is not selected when it returns', async () => {
  await renderInbox();
  selectRow();

  await runAction(() => updateSuggestions([row.id], { moderation: 'hidden' }));
  await runAction(() => updateSuggestions([row.id], { moderation: 'visible' }));

  expect(screen.queryByText('1 selected')).toBeNull();
});

test('offline, a filter without cached rows says that there may be more', async () => {
  const { setConnected } = await renderInbox();
  await setConnected(false);

  await runAction(() => setInboxFilters({ moderation: 'flagged' }));

  expect(screen.getByText('There may be more when you reconnect.')).toBeOnTheScreen();
});
