import { getServices, type TemporaryFile } from '../services';

/** Opens the system share sheet, then deletes `file` whether or not the share succeeded. */
export async function shareTemporaryFile(file: TemporaryFile): Promise<void> {
  const { files, sharing } = getServices();
  try {
    await sharing.shareFile(file);
  } finally {
    await files.deleteFile(file);
  }
}
