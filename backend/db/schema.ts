import type { Generated, Kysely, Transaction } from 'kysely';
import type { RecordedAction } from '../../contract/admin-record';
import type { Compliance, PlatformName } from '../../contract/devices';
import type { ServerErrorCode } from '../../contract/errors';
import type { Permission, ShareTerms, User } from '../../contract/model';
import type { GatewayRouteRow, GatewayRow } from './gateway-rows';
import type { EnrolmentColumns, IdentityTables } from './identity-rows';

/** Booleans are 0 or 1 and moments are epoch milliseconds, which every SQL engine stores alike. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);
export const isoTime = (moment: number) => new Date(moment).toISOString();
export const isoTimeOrNull = (moment: number | null) => (moment === null ? null : isoTime(moment));

export interface PolicyRow {
  id: string;
  allowOffline: Flag;
  offlineMaxDays: number;
  allowOpenIn: Flag;
  allowPrint: Flag;
  allowCopy: Flag;
  allowScreenshot: Flag;
  allowExternalLinks: Flag;
  maxUploadMb: number;
  passcodeRequired: Flag;
  wipeAfterFailedUnlocks: number;
}

export interface OrganisationRow {
  id: string;
  code: string;
  name: string;
  policyId: string;
  logPosition: number;
  /** The change log has been pruned up to here. */
  logFloor: number;
  /** Positions before this one are from before a restore, and mean nothing now. */
  logStart: number;
}

export interface UserRow extends User {
  /** Empty once it has been voided. */
  passwordHash: string;
  /** An administrator has seen the password. */
  passwordTemporary: Flag;
  firstSignInAt: number | null;
  /** The log position at which this user's access last may have changed. */
  accessRevision: number;
  /** A disabled user has no session, and can start none. */
  disabled: Flag;
  searchText: string;
}

export interface DeviceRow extends EnrolmentColumns {
  id: string;
  userId: string;
  deviceUid: string;
  platform: PlatformName;
  model: string | null;
  osVersion: string | null;
  serial: string | null;
  imei: string | null;
  simId: string | null;
  phoneNumber: string | null;
  macAddress: string | null;
  ssid: string | null;
  rooted: Flag;
  /** Set while an administrator has the device flagged. */
  flagReason: string | null;
  /** First seen while another device of this user was flagged. */
  held: Flag;
  compliance: Compliance['compliance'];
  reason: string | null;
  lastReportAt: number | null;
  latestSessionId: string | null;
  recoverySecret: string | null;
  wipeRequestedAt: number | null;
  wipeConfirmedAt: number | null;
  createdAt: number;
}

export interface SessionRow {
  id: string;
  deviceId: string;
  proofHash: string;
  /** That of the newest refresh token that has been used. Older ones are dead. */
  generation: number;
  state: 'live' | 'ended' | 'wiped';
  createdAt: number;
}

export interface TokenRow {
  hash: string;
  sessionId: string;
  kind: 'session' | 'refresh' | 'device';
  generation: number;
  expiresAt: number | null;
}

export interface RepositoryRow {
  id: string;
  orgId: string;
  name: string;
  kind: 'cloud' | 'internal';
  baseUrl: string | null;
  needsVpn: Flag;
  /** The one repository that holds the users' home folders. */
  personal: Flag;
  username: string | null;
  sealedPassword: string | null;
  /** When the whole source is next read. A node that is reading it keeps this ahead. */
  scanDueAt: number;
  scannedAt: number | null;
  problem: ServerErrorCode | null;
  /** The row stays until housekeeping has purged the folders. */
  removed: Flag;
}

interface Named {
  name: string;
  nameKey: string;
  sortKey: string;
}

export interface FolderRow extends Named {
  id: string;
  orgId: string;
  repositoryId: string;
  parentId: string | null;
  /** The ids from the root down to this folder, each followed by `/`. */
  path: string;
  ownerId: string;
  itemCount: number;
  /** The log position of the last change to its files. */
  revision: number;
  updatedAt: number;
  deletedAt: number | null;
  /** The deleted folder, itself or one above, whose restoration brings it back. */
  deletedWith: string | null;
  /** Null unless it mirrors a folder at a source. Empty for the root. */
  sourceName: string | null;
  unread: Flag;
  /** See `repositories/mirror/turns.ts`. */
  sourceTurn: number;
  leasedUntil: number;
}

export interface FileRow extends Named {
  id: string;
  orgId: string;
  folderId: string;
  searchText: string;
  searchBucket: number;
  mimeType: string;
  sizeBytes: number;
  currentVersionId: string;
  version: number;
  /** A JSON array. */
  tags: string;
  createdBy: string;
  updatedBy: string;
  updatedAt: number;
  deletedAt: number | null;
  /** The log position of its last change; no two files share one. */
  revision: number;
  /** Null unless it mirrors a file at a source. */
  sourceName: string | null;
  /** How the source described the current version. */
  sourceStamp: string | null;
}

export interface FileVersionRow {
  id: string;
  fileId: string;
  number: number;
  storageKey: string;
  /** Empty while the bytes are at a source alone, and there is no blob. */
  checksum: string;
  sizeBytes: number;
  /** The repository's name, if the version was made at its source and has no known author. */
  foundIn: string | null;
  createdBy: string;
  createdAt: number;
}

export interface StoredShare {
  id: string;
  fileId: string;
  sharedBy: string;
  /** A user or a group. */
  recipientId: string;
  permission: ShareTerms['permission'];
  allowDownload: Flag;
  expiresAt: number | null;
  revoked: Flag;
  createdAt: number;
}

export interface UploadRow {
  id: string;
  userId: string;
  /** Chosen by the client, so that creating the upload twice is harmless. */
  clientId: string;
  /** The `Destination` as JSON. */
  destination: string;
  storageKey: string;
  sizeBytes: number;
  receivedBytes: number;
  /** Set once the upload has become a version. */
  fileId: string | null;
  touchedAt: number;
}

export interface EditingSessionRow {
  id: string;
  userId: string;
  fileId: string;
  /** The base, to which every save applies its edits. */
  versionId: string;
  language: string;
  /** What the session last wrote, or else the base: a save conflicts if that has moved on. */
  targetId: string;
  targetName: string;
  targetVersion: number;
  /** Of the last save. */
  sequence: number;
  savedDigest: string | null;
  touchedAt: number;
}

export interface ActivityRow {
  id: string;
  orgId: string;
  actorId: string;
  fileId: string | null;
  folderId: string | null;
  kind: 'upload' | 'newVersion' | 'share' | 'comment' | 'rename' | 'move' | 'delete' | 'restore';
  summary: string;
  /** That of the folder, or of the file's folder, at the time. */
  path: string;
  createdAt: number;
}

export interface ChangeRow {
  orgId: string;
  position: number;
  kind: 'file' | 'folder' | 'share' | 'views' | 'access' | 'policy' | 'device';
  folderId: string | null;
  fileId: string | null;
  /** The user, group or device that alone is concerned. */
  subjectId: string | null;
  createdAt: number;
}

export interface AdminActionRow extends Omit<RecordedAction, 'details' | 'createdAt'> {
  orgId: string;
  /** Counts the organisation's actions, since two may share a millisecond. */
  position: number;
  /** A JSON object. */
  details: string;
  searchText: string;
  createdAt: number;
}

type WithDefaults<Row, Column extends keyof Row> = Omit<Row, Column> & {
  [Name in Column]: Generated<Row[Name]>;
};

export interface Tables extends IdentityTables {
  adminActions: AdminActionRow;
  gateways: GatewayRow;
  gatewayRoutes: GatewayRouteRow;
  policies: PolicyRow;
  organisations: OrganisationRow;
  users: UserRow;
  groups: { id: string; orgId: string; name: string; nameKey: string; searchText: string };
  groupMembers: { groupId: string; userId: string };
  devices: DeviceRow;
  sessions: SessionRow;
  tokens: TokenRow;
  signInCodes: {
    hash: string;
    userId: string;
    /** Of the password's hash that was checked. Null after a sign-in by provider. */
    passwordDigest: string | null;
    challenge: string;
    redirectUri: string;
    expiresAt: number;
  };
  signInAttempts: { key: string; createdAt: number };
  repositories: WithDefaults<RepositoryRow, 'scanDueAt' | 'removed'>;
  folders: WithDefaults<FolderRow, 'unread' | 'sourceTurn' | 'leasedUntil'>;
  folderMembers: {
    folderId: string;
    userId: string | null;
    groupId: string | null;
    permission: Permission;
  };
  files: FileRow;
  fileVersions: FileVersionRow;
  /** Files that have left a folder, kept as long as the folder so that any delta is complete. */
  departures: { folderId: string; fileId: string; revision: number };
  shares: StoredShare;
  comments: {
    id: string;
    fileId: string;
    authorId: string;
    body: string;
    /** A JSON array. */
    mentions: string;
    createdAt: number;
  };
  activityEvents: ActivityRow;
  mentions: { eventId: string; userId: string; seen: Flag };
  changes: ChangeRow;
  uploads: UploadRow;
  editingSessions: EditingSessionRow;
  openedFiles: { userId: string; fileId: string; openedAt: number };
  favouriteFiles: { userId: string; fileId: string };
  favouriteFolders: { userId: string; folderId: string };
  /** Blobs whose rows are gone, until the store has confirmed their removal. */
  discardedBlobs: { storageKey: string; sparedUntil: Generated<number> };
  keyMark: { id: 1; mark: string };
  backupHolds: { id: string; heldUntil: number };
  /** The objects that make up each blob in an object store. */
  blobPieces: { storageKey: string; start: number; length: number; objectId: string };
  /** Derived parts, so that all nodes serve the same bytes whichever made them. */
  sharedParts: {
    name: string;
    originalKey: string;
    storageKey: string;
    sizeBytes: number;
    mimeType: string;
  };
}

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
