import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  renderNavigator,
  SLUG,
  startSubmitterApp,
} from '../../../../test/submitterApp';
import { runAction } from '../../../../test/testApp';

async function startScanning({ isPermitted }: { isPermitted: boolean }) {
  const app = await startSubmitterApp();
  jest.mocked(app.services.qrScanner.requestPermission).mockResolvedValue(isPermitted);
  await renderNavigator(app.services);
  await pressButton('I have a box link or code');
  await pressButton('Scan a QR code');
  return app;
}

test('camera permission is not requested before the first scan', async () => {
  const { services } = await startSubmitterApp();
  await renderNavigator(services);

  await pressButton('I have a box link or code');

  expect(services.qrScanner.requestPermission).not.toHaveBeenCalled();
});

test('twenty scan callbacks open the box once, with its channel token', async () => {
  const { server, services } = await startScanning({ isPermitted: true });
  const { onScan } = screen.UNSAFE_getByType(services.qrScanner.View).props;

  await runAction(() => {
    for (let index = 0; index < 20; index += 1) onScan(`https://unsaid.example/b/${SLUG}?c=poster`);
  });

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(server.getRequests('POST /public/boxes/:slug/opens')).toMatchObject([
    { body: { channelToken: 'poster' } },
  ]);
});

test('a denied camera falls back to typing the code', async () => {
  await startScanning({ isPermitted: false });
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Or enter a link or code'), SLUG);
  await pressButton('Open box');

  expect(screen.getByLabelText('Your suggestion')).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  const { services } = await startScanning({ isPermitted: false });

  await pressButton('Open settings');

  expect(services.links.openAppSettings).toHaveBeenCalled();
});
