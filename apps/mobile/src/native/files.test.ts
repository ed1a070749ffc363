import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { ANDROID_DELETE_DELAY_MS, deleteTemporaryFiles, files } from './files';
import { pdfRenderer } from './pdfRenderer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

function writeImage(fileName = 'qr-code.png') {
  return files.writeFile({ fileName, mimeType: 'image/png', base64: 'AA==' });
}

function downloadCsv(promise: Promise<{ statusCode: number }>, onProgress = jest.fn()) {
  (downloadFile as jest.Mock).mockImplementation(({ progress }) => {
    progress({ bytesWritten: 512 });
    return { promise };
  });
  const url = 'https://unsaid.example/exports/suggestions.csv';
  return files.downloadFile({
    fileName: 'export.csv',
    mimeType: 'text/csv',
    url,
    headers: {},
    onProgress,
  });
}

function getCreatedDirectory() {
  return jest.mocked(mkdir).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('writeFile', () => {
  test('gives files with the same name different paths', async () => {
    const [firstFile, secondFile] = [await writeImage(), await writeImage()];

    expect(firstFile.uri).not.toBe(secondFile.uri);
  });

  test('replaces characters that are special in a path or URI', async () => {
    const file = await writeImage('../Q1 #2.png');

    expect(file.uri).toBe(`file://${getCreatedDirectory()}/..-Q1--2.png`);
  });

  test('rejects and leaves no file when the disk is full', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(writeImage()).rejects.toThrow('ENOSPC');
    expect(unlink).toHaveBeenCalledWith(getCreatedDirectory());
  });
});

describe('downloadFile', () => {
  test('reports the byte count', async () => {
    const onProgress = jest.fn();

    await downloadCsv(Promise.resolve({ statusCode: 200 }), onProgress);

    expect(onProgress).toHaveBeenCalledWith(512);
  });

  test('rejects and leaves no file when the server refuses', async () => {
    await expect(downloadCsv(Promise.resolve({ statusCode: 403 }))).rejects.toThrow('403');
    expect(unlink).toHaveBeenCalledWith(getCreatedDirectory());
  });
});

describe('deleteFile', () => {
  afterEach(() => jest.useRealTimers());

  test('deletes immediately on iOS', async () => {
    await files.deleteFile(await writeImage());

    expect(unlink).toHaveBeenCalledWith(getCreatedDirectory());
  });

  test('deletes after a delay on Android', async () => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');

    await files.deleteFile(await writeImage());
    expect(unlink).not.toHaveBeenCalled();
    jest.advanceTimersByTime(ANDROID_DELETE_DELAY_MS);

    expect(unlink).toHaveBeenCalledWith(getCreatedDirectory());
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes the files of an earlier launch', async () => {
    jest.mocked(exists).mockResolvedValue(true);

    await deleteTemporaryFiles();

    expect(unlink).toHaveBeenCalledWith('/cache/shared-files');
  });
});

describe('renderPdf', () => {
  const options = { fileName: 'report.pdf', html: '<p>Report</p>' };

  test('renames the generated file to fileName', async () => {
    jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/PDF_123.pdf' });

    await pdfRenderer.renderPdf(options);

    expect(moveFile).toHaveBeenCalledWith(
      '/cache/PDF_123.pdf',
      `${getCreatedDirectory()}/report.pdf`,
    );
  });

  test('rejects when the conversion fails', async () => {
    jest.mocked(generatePDF).mockRejectedValue(new Error('PDF conversion timed out'));

    await expect(pdfRenderer.renderPdf(options)).rejects.toThrow('timed out');
  });
});
