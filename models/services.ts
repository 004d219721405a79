import type {ApiClient, RealtimeSocket} from '@seamlane/client';
import type {ComponentType, ReactNode} from 'react';
import type {Storage} from 'redux-persist';
import type {PushService} from './push';

/** A file on the device. Its `uri` is valid only until the app restarts. */
export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
  byteCount: number;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Holds the offline copy of server data as `[key, JSON]` entries. */
export interface CacheStore {
  readEntries(): Promise<[string, string][]>;
  writeEntries(entries: [string, string][]): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** `files` is empty when the user cancels. */
export type PickResult = {status: 'picked'; files: LocalFile[]} | {status: 'denied'};

export interface Pickers {
  takePhoto(): Promise<PickResult>;
  pickPhotos(maxCount: number): Promise<PickResult>;
  /** `extensions`, such as `['pdf']`, limits the selectable files. */
  pickDocuments(maxCount: number, extensions?: string[]): Promise<PickResult>;
}

/** Keeps queued attachments across restarts. */
export interface FileStore {
  save(key: string, file: LocalFile): Promise<void>;
  /** Returns a `LocalFile` URI, or null when nothing is stored under `key`. */
  getUri(key: string): Promise<string | null>;
  remove(key: string): Promise<void>;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  name: string;
  mediaType: string;
}

export interface ShareService {
  /** Downloads `file`, then opens the share sheet on a phone or saves it in a browser. Returns the HTTP status. */
  shareRemoteFile(file: RemoteFile): Promise<number>;
  /** Returns false when the device has no share sheet. */
  shareText(text: string): Promise<boolean>;
  copyText(text: string): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

/** Dates are `YYYY-MM-DD`. `children` display the value and open the platform's picker when pressed. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  onChange: (date: string) => void;
  children: ReactNode;
}

/** Everything that differs between a phone, a browser and a test. An entry point supplies it. */
export interface Services {
  serverUrl: string;
  apiClient: ApiClient<LocalFile>;
  socket: RealtimeSocket;
  storage: Storage;
  cacheStore: CacheStore;
  tokenStore: TokenStore;
  /** Holds the tokens of signed-out users, separated by spaces, until the server has revoked them. */
  signedOutTokenStore: TokenStore;
  /** Deletes what a user leaves outside the store: cached images, downloads and notifications. */
  clearUserData: () => Promise<unknown>;
  /** Calls `listener` with the current state and each change. Returns a function that removes it. */
  subscribeToNetwork: (listener: (hasNetwork: boolean) => void) => () => void;
  /** Makes a browser ask before it reloads or closes the page. Returns a function that stops it. */
  preventUnload?: () => () => void;
  pickers: Pickers;
  fileStore: FileStore;
  /** Stores images in the cache that `StoredImage` reads, so that they show offline. */
  prefetchImages: (urls: string[], headers: Record<string, string>) => Promise<unknown>;
  share: ShareService;
  push: PushService;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  locale: {languageTag: string; timeZone: string};
}
