import type { Services, TemporaryFile } from '../src/services';

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function buildTemporaryFile(fileName: string, mimeType: string): TemporaryFile {
  return { uri: `file:///cache/${fileName}`, fileName, mimeType };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Every method is a `jest.fn` that succeeds; change one with `jest.mocked(method)`. */
export function createFakeServices(overrides: Partial<Omit<Services, 'network'>> = {}) {
  let sessionToken: string | null = null;
  const services: Omit<Services, 'network'> = {
    config: { serverUrl: 'https://unsaid.example' },
    appleSignIn: null,
    billing: {
      purchaseMethod: 'in_app',
      getPlan: jest.fn().mockResolvedValue('free'),
      purchase: jest.fn().mockResolvedValue('purchased'),
      restore: jest.fn().mockResolvedValue('free'),
      onChange: jest.fn(() => jest.fn()),
    },
    clipboard: { readText: jest.fn().mockResolvedValue(''), writeText: jest.fn() },
    crashReporter: { setEnabled: jest.fn().mockResolvedValue(undefined), recordError: jest.fn() },
    DatePicker: () => null,
    files: {
      writeFile: jest.fn(async (file) => buildTemporaryFile(file.fileName, file.mimeType)),
      downloadFile: jest.fn(async (file) => buildTemporaryFile(file.fileName, file.mimeType)),
      deleteFile: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    imagePicker: { pickImage: jest.fn().mockResolvedValue(null) },
    links: {
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribe: jest.fn(() => jest.fn()),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    pdfRenderer: {
      renderPdf: jest.fn(async ({ fileName }) => buildTemporaryFile(fileName, 'application/pdf')),
    },
    qrScanner: { requestPermission: jest.fn().mockResolvedValue(true), View: () => null },
    sessionTokenStorage: {
      readToken: jest.fn(async () => sessionToken),
      writeToken: jest.fn(async (token) => {
        sessionToken = token;
      }),
      deleteToken: jest.fn(async () => {
        sessionToken = null;
      }),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
  };
  return { ...services, ...overrides, network: createFakeNetwork() };
}
