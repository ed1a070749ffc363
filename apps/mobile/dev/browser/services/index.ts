import { consoleCrashReporter } from '../../consoleCrashReporter';
import type { PlatformServices } from '../../devServices';
import { browserAppleSignIn } from './appleSignIn';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserPdfRenderer } from './files';
import { browserImagePicker } from './imagePicker';
import { createBrowserLinks } from './links';
import { browserNetwork } from './network';
import { browserQrScanner } from './qrScanner';
import { browserSharing } from './sharing';

const SESSION_TOKEN_KEY = 'unsaid.sessionToken';

export function createBrowserServices(initialPath: string): PlatformServices {
  return {
    appleSignIn: browserAppleSignIn,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text).catch(console.warn),
    },
    crashReporter: consoleCrashReporter,
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    imagePicker: browserImagePicker,
    links: createBrowserLinks(initialPath),
    network: browserNetwork,
    pdfRenderer: browserPdfRenderer,
    qrScanner: browserQrScanner,
    sessionTokenStorage: {
      readToken: async () => localStorage.getItem(SESSION_TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(SESSION_TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(SESSION_TOKEN_KEY),
    },
    sharing: browserSharing,
  };
}
