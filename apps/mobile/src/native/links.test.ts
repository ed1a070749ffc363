import { Linking } from 'react-native';

import { links } from './links';

const BOX_URL = 'https://unsaid.example/b/team';

test('subscribe passes the url of an event to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: BOX_URL });

  expect(listener).toHaveBeenCalledWith(BOX_URL);
});

test('openUrl rejects when no app handles the url', async () => {
  const error = new Error('Unable to open URL');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(error);

  await expect(links.openUrl('mailto:support@unsaid.example')).rejects.toBe(error);
});
