import type { AppConfig, CrashReporter, Services } from '../services';
import { createAppleSignIn } from './appleSignIn';
import { ServerBilling } from './billing';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { deleteTemporaryFiles, files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { createNetwork } from './network';
import { pdfRenderer } from './pdfRenderer';
import { qrScanner } from './qrScanner';
import { sessionTokenStorage } from './sessionTokenStorage';
import { sharing } from './sharing';

/** Call once per launch. */
export function createNativeServices(config: AppConfig, crashReporter: CrashReporter): Services {
  deleteTemporaryFiles().catch(crashReporter.recordError);
  return {
    config,
    appleSignIn: createAppleSignIn(),
    billing: new ServerBilling(),
    clipboard,
    crashReporter,
    DatePicker,
    files,
    haptics,
    imagePicker,
    links,
    network: createNetwork(config),
    pdfRenderer,
    qrScanner,
    sessionTokenStorage,
    sharing,
  };
}
