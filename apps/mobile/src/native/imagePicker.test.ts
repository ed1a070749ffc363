import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the image as a form data part without its original file name', async () => {
  const uri = 'file:///cache/1.png';
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri, type: 'image/png', fileName: 'IMG_1.png' }] });

  await expect(imagePicker.pickImage()).resolves.toEqual({
    uri,
    formDataPart: { uri, type: 'image/png', name: 'image' },
  });
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await expect(imagePicker.pickImage()).resolves.toBeNull();
});

test.each(['permission', 'others'] as const)('rejects on errorCode %s', async (errorCode) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode });

  await expect(imagePicker.pickImage()).rejects.toThrow(errorCode);
});
