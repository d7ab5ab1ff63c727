// What the container offers to `src/state/`. Every failure is a SatchelError.
import type { EventEmitter } from 'eventemitter3';
import type { Holding, allowedActions } from '../../contract/actions';
import type {
  DeletedItems,
  FilePatch,
  FolderPatch,
  Overview,
  SearchQuery,
} from '../../contract/browsing';
import type { DeviceReport } from '../../contract/devices';
import type { ConflictChoice } from '../../contract/edit-kinds';
import type { ErrorCode } from '../../contract/errors';
import type { FileView, Folder, Organisation, Policy, User } from '../../contract/model';
import type { DerivedPart, Part } from '../../contract/parts';
import type { SortField } from '../../contract/protocol';
import type { Editing } from './editing/types';
import type { AdminCalls } from '../api/admin-calls';
import type { Collaboration } from './collaboration';
import type { ByteSource, Bytes, ChosenFile } from './ports';

export type SignOutCause = 'expired' | 'wiped' | 'tooManyAttempts';

export type Access =
  | { state: 'starting' }
  /** Another tab holds the container. */
  | { state: 'elsewhere' }
  | { state: 'setup'; asksForServer: boolean }
  | { state: 'signedOut'; cause: SignOutCause | null }
  | { state: 'locked'; attemptsLeft: number }
  /** Policy demands a passcode and none is set, or the user forgot it and signed in again. */
  | { state: 'needsPasscode' }
  /** The container cannot open now, as in a browser with no passcode and no network. */
  | { state: 'unavailable'; code: ErrorCode }
  | { state: 'blocked'; reason: string | null }
  | { state: 'open' };

export interface Status {
  access: Access;
  server: string | null;
  organisation: Organisation | null;
  /** Whether the backend answered the last call. */
  online: boolean;
  /** Why the last sign-in failed, which a browser learns only after its page has reloaded. */
  signInError: ErrorCode | null;
  passcodeSet: boolean;
  biometrics: 'unavailable' | 'off' | 'on';
  /** Time away from the app after which it locks. */
  autoLockSeconds: number;
}

export interface ContainerEvents {
  status: [];
  overview: [];
  policy: [];
  /** Folders whose listing changed or went. Any file's details may have changed with them. */
  index: [folderIds: string[]];
  /** Badges, pins or progress changed. At most a few a second. */
  offline: [];
  uploads: [];
}

export interface Container {
  events: EventEmitter<ContainerEvents>;
  /** The same object until the next `status` event. */
  status(): Status;
  /** Null unless access is `open`. A workspace that has closed throws `container_closed`. */
  workspace(): Workspace | null;
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Takes the container over from another tab. */
  takeOver(): Promise<void>;
  chooseOrganisation(code: string, server?: string): Promise<void>;
  /** Back to Server setup. Wipes a container kept from an expired session. */
  leaveOrganisation(): Promise<void>;
  /** Also "Forgot passcode": from `locked` it leads to `needsPasscode` with nothing lost. */
  signIn(language: string): Promise<void>;
  signOut(): Promise<void>;
  /** For the warning before a sign-out; works while locked or blocked too. */
  countUnsentUploads(): Promise<number>;
  /** From `blocked` or `unavailable`. */
  retry(): Promise<void>;
  unlock(passcode: string): Promise<void>;
  unlockWithBiometrics(prompt: string): Promise<void>;
  lock(): Promise<void>;
  /** `current` is needed if one is set; a wrong one counts as a failed unlock. */
  setPasscode(passcode: string, current?: string): Promise<void>;
  removePasscode(current: string): Promise<void>;
  setBiometrics(enabled: boolean, prompt: string): Promise<void>;
  setAutoLock(seconds: number): Promise<void>;
  /** Runs a task that leaves the app, such as a picker, with a few minutes' grace from auto-lock. */
  whileAway<Result>(task: () => Promise<Result>): Promise<Result>;
  deviceReport(): Promise<DeviceReport>;
}

export interface Sorting {
  field: SortField;
  descending: boolean;
}

export interface FolderContents {
  folder: Folder;
  /** Known ancestors, outermost first. */
  path: Folder[];
  folders: Folder[];
  files: FileView[];
  /** False while only the first page of a large folder has arrived. */
  complete: boolean;
}

export interface Item {
  kind: 'file' | 'folder';
  id: string;
}

export type LocalState = 'none' | 'queued' | 'downloading' | 'available' | 'stale' | 'failed';

export interface LocalFile {
  state: LocalState;
  /** Chosen by itself, or kept because a folder above it is. */
  keptBy: 'itself' | 'folder' | null;
  /** From 0 to 1 while downloading. */
  progress?: number;
  error?: ErrorCode;
}

export interface DownloadProgress {
  state: 'idle' | 'running' | 'paused' | 'waitingForNetwork' | 'waitingForWifi' | 'storageFull';
  filesLeft: number;
  filesFailed: number;
  bytesDone: number;
  bytesTotal: number;
  bytesPerSecond: number;
  secondsLeft: number | null;
}

export interface OfflineFiles {
  /** Throws `passcode_needed` in a browser with no passcode. Resolves once the choice is stored. */
  keep(item: Item): Promise<void>;
  release(item: Item): Promise<void>;
  /** What the user chose, for the Offline view. */
  chosen(): Promise<{ files: FileView[]; folders: Folder[] }>;
  stateOf(item: Item): LocalFile;
  progress(): DownloadProgress;
  pause(): void;
  /** Also tries failed files again. */
  resume(): void;
  /** Stops, and releases each choice that has no finished copy. Finished copies stay. */
  cancel(): Promise<void>;
  wifiOnly(): boolean;
  setWifiOnly(enabled: boolean): Promise<void>;
  /** When the first copy will go stale if no sync comes; null with no copies. */
  staleAt(): number | null;
  /** The same, if that is near enough to warn about, or past. */
  staleWarning(): { staleAt: number } | null;
}

export interface PendingUpload {
  id: string;
  /** Null while it is `held`. */
  folderId: string | null;
  name: string;
  sizeBytes: number;
  sentBytes: number;
  state: 'held' | 'queued' | 'uploading' | 'done' | 'failed';
  attempts: number;
  error: ErrorCode | null;
  /** Set if it is to become a new version of a file. */
  replaces?: { fileId: string; baseVersion: number; onConflict?: ConflictChoice };
  /** It failed because someone else saved first, and waits for a choice. */
  inConflict: boolean;
  /** It has no folder yet, or its folder is gone or takes it no more. */
  needsFolder: boolean;
}

export interface Uploads {
  /** Checks name and size, seals the file and queues it. Always discards `file`. */
  add(folderId: string, file: ChosenFile): Promise<void>;
  /** The same, to become the version after the one that `old` describes. */
  replace(old: FileView, file: ChosenFile): Promise<void>;
  /** The same, for a capture, which waits in the queue until `place` gives it a folder. */
  hold(file: ChosenFile): Promise<string>;
  /** For an upload that `needsFolder`. A replacement whose file is gone becomes a new file. */
  place(id: string, folderId: string): Promise<void>;
  /** A finished upload stays listed as `done` until it is removed or the container closes. */
  list(): PendingUpload[];
  retry(id: string, onConflict?: ConflictChoice): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface TypedSource extends ByteSource {
  mimeType: string;
}

/** One version of a file, for as long as a viewer shows it. */
export interface OpenFile {
  file: FileView;
  fromOfflineCopy: boolean;
  /** Waits while the backend makes the part, and throws the cause if it cannot. */
  part(part: Part): Promise<TypedSource>;
  /** Seals a zip entry under a key that lives only in memory. Deleted on `close`. */
  extract(chunks: AsyncIterable<Bytes>): Promise<ByteSource & { checksum: string }>;
  /** Has the backend derive a part from an entry that it cannot reach itself. Online only. */
  derive(entry: ByteSource, name: string, part: DerivedPart): Promise<TypedSource>;
  /** Throws the cause once this opening may no longer be shown. */
  check(): void;
  close(): void;
}

export interface StorageUse {
  offlineBytes: number;
  cacheBytes: number;
  cacheLimitBytes: number;
  uploadBytes: number;
  /** False if the browser may evict the container when the disk runs low. */
  persistent: boolean;
}

export interface SearchPage {
  files: FileView[];
  next: string | null;
  /** From the local index, because the backend is out of reach. */
  local: boolean;
}

export interface Workspace {
  user(): User;
  policy(): Policy;
  /** Server time as far as the device can tell; setting the clock back does not move it back. */
  now(): number;
  /** An action that the backend refused with 403 stays off until the next change arrives. */
  actions(target: Holding & { id: string }): ReturnType<typeof allowedActions>;
  overview(): Overview;
  /** Asks for policy and changes. Concurrent calls share one pass. */
  sync(): Promise<void>;
  /** What the index holds, with no network wait; null if it does not hold the folder. */
  folder(id: string, sorting: Sorting): Promise<FolderContents | null>;
  /** Also of a folder that the index has only seen listed in another. */
  folderName(id: string): string | undefined;
  /** Fetches a folder that the index lacks, or else syncs. Results arrive as `index` events. */
  refreshFolder(id: string, sorting: Sorting): Promise<void>;
  /** Compares an item of an internal repository with its source, and syncs. Throws if it cannot. */
  checkSource(item: Item): Promise<void>;
  /** The same for all that is kept offline. Syncs do this too, but at most once a minute. */
  checkOfflineSources(): Promise<unknown>;
  /** From the index, else the backend. Throws `not_found` once access has ended. */
  file(id: string): Promise<FileView>;
  search(query: Omit<SearchQuery, 'limit'>, signal?: AbortSignal): Promise<SearchPage>;
  /** Throws `copy_stale` or `not_available_offline` when it must ask the backend and cannot. */
  open(fileId: string): Promise<OpenFile>;
  /** Online only, and never stored. */
  openVersion(fileId: string, versionId: string): Promise<OpenFile>;
  /** Null if the file has none, or none can be had now. */
  thumbnail(
    file: FileView,
    signal?: AbortSignal,
  ): Promise<{ bytes: Bytes; mimeType: string } | null>;
  // Changes need the network, and resolve once the index shows them.
  createFolder(parentId: string, name: string): Promise<Folder>;
  updateFile(id: string, patch: FilePatch): Promise<void>;
  updateFolder(id: string, patch: FolderPatch): Promise<void>;
  remove(item: Item): Promise<void>;
  restore(item: Item): Promise<void>;
  deleted(cursor?: string): Promise<DeletedItems>;
  /** Works offline: shown at once, and sent with the next sync. */
  setFavourite(item: Item, favourite: boolean): Promise<void>;
  offline: OfflineFiles;
  uploads: Uploads;
  collaboration: Collaboration;
  administration: AdminCalls;
  editing: Editing;
  storageUse(): Promise<StorageUse>;
  clearCache(): Promise<void>;
  /** Sealed storage in the shape that redux-persist takes. */
  settings: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
}
