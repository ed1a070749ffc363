import { Linking } from 'react-native';
import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({
  open: jest.fn(),
  shareSingle: jest.fn(),
  Social: { Whatsapp: 'whatsapp' },
}));

const content = { subject: 'Q&A?', message: 'Tell us\nmore' };
const file = { uri: 'file:///cache/export.csv', fileName: 'export.csv', mimeType: 'text/csv' };

function cancelNextShare() {
  jest.mocked(Share.open).mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, message: 'CANCELED' };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
});

test('shares directly to WhatsApp', async () => {
  await sharing.shareText({ target: 'whatsapp', ...content });

  expect(Share.shareSingle).toHaveBeenCalledWith({ social: 'whatsapp', message: content.message });
});

test('encodes the subject and message in the mailto URL', async () => {
  await sharing.shareText({ target: 'email', ...content });

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:?subject=Q%26A%3F&body=Tell%20us%0Amore');
});

test.each(['whatsapp', 'email'] as const)(
  'opens the system share sheet when no %s app is installed',
  async (target) => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

    await sharing.shareText({ target, ...content });

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining(content));
  },
);

test('shareText resolves when the user cancels', async () => {
  cancelNextShare();

  await expect(sharing.shareText({ target: 'system', ...content })).resolves.toBeUndefined();
});

test('shareFile resolves when the user cancels', async () => {
  cancelNextShare();

  await expect(sharing.shareFile(file)).resolves.toBeUndefined();
});

test('shareFile rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));

  await expect(sharing.shareFile(file)).rejects.toThrow('not_available');
});
