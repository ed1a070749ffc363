import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildPublicBox, pressButton, startSubmitterApp } from '../../../test/submitterApp';
import { advanceTime, dumpStorage } from '../../../test/testApp';
import { RootStack } from '../../navigation/routes';
import { SubmitPreviewScreen } from './SubmitPreviewScreen';

test('passing every step of the preview sends and stores nothing', async () => {
  const { server } = await startSubmitterApp();
  const box = buildPublicBox({ hasPassword: true, emailMode: 'any' });
  render(
    <NavigationContainer>
      <RootStack.Navigator>
        <RootStack.Screen
          name="SubmitPreview"
          component={SubmitPreviewScreen}
          initialParams={{ box }}
        />
      </RootStack.Navigator>
    </NavigationContainer>,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Password' }));
  fireEvent.changeText(screen.getByDisplayValue(''), 'anything');
  await pressButton('Continue');
  await pressButton('Send me a code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('Your suggestion'), 'Trying out the form');
  await pressButton('Send anonymously');

  expect(server.requests).toEqual([]);
  expect(await dumpStorage()).not.toContain('unsaid.submitter');
});
