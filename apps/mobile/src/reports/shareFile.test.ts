import { createFakeServices } from '../../test/fakeServices';
import { registerServices } from '../services';
import { shareTemporaryFile } from './shareFile';

const file = { uri: 'file:///cache/qr.png', fileName: 'qr.png', mimeType: 'image/png' };

function registerFakeServices() {
  const services = createFakeServices();
  registerServices(services);
  return services;
}

describe('shareTemporaryFile', () => {
  test('deletes the file only after the share has ended', async () => {
    const { files } = registerFakeServices();

    const share = shareTemporaryFile(file);
    expect(files.deleteFile).not.toHaveBeenCalled();
    await share;

    expect(files.deleteFile).toHaveBeenCalledWith(file);
  });

  test('deletes the file and rejects if the share fails', async () => {
    const { files, sharing } = registerFakeServices();
    jest.mocked(sharing.shareFile).mockRejectedValue(new Error('Share failed'));

    await expect(shareTemporaryFile(file)).rejects.toThrow('Share failed');

    expect(files.deleteFile).toHaveBeenCalledWith(file);
  });
});
