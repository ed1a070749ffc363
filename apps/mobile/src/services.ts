import type { ComponentType } from 'react';

import type { Plan } from './api/generated';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Origin of the API and of share links, without a trailing slash. */
  serverUrl: string;
}

export interface SessionTokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token holds its SHA-256 hash. */
  nonce: string;
  displayName: string | null;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null if the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface CrashReporter {
  setEnabled(enabled: boolean): Promise<void>;
  /** Reports the error's name and stack frames, never its message. */
  recordError(error: unknown): void;
}

export interface QrScannerViewProps {
  /** Called for every frame that contains a QR code. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface QrScanner {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  View: ComponentType<QrScannerViewProps>;
}

export interface TemporaryFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type ShareTarget = 'whatsapp' | 'email' | 'system';

/** Both methods resolve when the user shares or cancels, and reject on failure. */
export interface Sharing {
  shareText(options: { target: ShareTarget; subject: string; message: string }): Promise<void>;
  shareFile(file: TemporaryFile): Promise<void>;
}

export interface Files {
  writeFile(options: {
    fileName: string;
    mimeType: string;
    base64: string;
  }): Promise<TemporaryFile>;
  /** Streams `url` to disk. Rejects, leaving no file, unless the response status is 200. */
  downloadFile(options: {
    fileName: string;
    mimeType: string;
    url: string;
    headers: Record<string, string>;
    onProgress: (byteCount: number) => void;
  }): Promise<TemporaryFile>;
  deleteFile(file: TemporaryFile): Promise<void>;
}

export interface PdfRenderer {
  /** Renders `html` on A4 pages. `fileName` includes the extension. */
  renderPdf(options: { fileName: string; html: string }): Promise<TemporaryFile>;
}

export interface PickedImage {
  /** A source for `<Image>`. */
  uri: string;
  /** The value to append to a `FormData` for upload. */
  formDataPart: Blob;
}

export interface ImagePicker {
  /** Resolves to null if the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export interface DatePickerProps {
  visible: boolean;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface Network {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Links {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each link that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'requested';

export interface Billing {
  /** With `contact`, `purchase` opens a mail to support and resolves to `requested`. */
  purchaseMethod: 'in_app' | 'contact';
  getPlan(): Promise<Plan>;
  /** Rejects if the purchase is refused. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Plan>;
  onChange(listener: (plan: Plan) => void): Unsubscribe;
}

/** Every capability that differs between entry points. */
export interface Services {
  config: AppConfig;
  /** Null on platforms without Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  billing: Billing;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  haptics: Haptics;
  imagePicker: ImagePicker;
  links: Links;
  network: Network;
  pdfRenderer: PdfRenderer;
  qrScanner: QrScanner;
  sessionTokenStorage: SessionTokenStorage;
  sharing: Sharing;
}

let registeredServices: Services | null = null;

/** Called at startup, before any screen renders, so that stores reach the services outside React. */
export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (registeredServices === null) {
    throw new Error('getServices() was called before registerServices().');
  }
  return registeredServices;
}
