import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderNavigator } from '../../test/submitterApp';
import { advanceTime, startTestApp } from '../../test/testApp';
import { BOX_TEMPLATES } from '../screens/boxes/editor/boxTemplates';

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

async function renderOwnerApp() {
  const { services } = await startTestApp();
  await renderNavigator(services);
}

test.each(BOX_TEMPLATES)('the $name template fills the editor', async ({ name, content }) => {
  await renderOwnerApp();
  await pressButton('New box');

  await pressText(name);

  expect(screen.getByDisplayValue(content.question)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(content.description)).toBeOnTheScreen();
});

test('a signed-in owner opens My replies from Settings', async () => {
  await renderOwnerApp();
  await pressText('Settings');

  await pressText('My replies');

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});
