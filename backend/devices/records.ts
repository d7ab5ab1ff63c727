import { randomUUID } from 'node:crypto';
import type { Compliance, PlatformName } from '../../contract/devices';
import { complianceReasons } from '../../contract/protocol';
import { notFound } from '../access/refusals';
import { flag, type Db, type DeviceRow, type Flag } from '../db/schema';
import type { Write } from '../db/transactions';
import { isEnrolled, standingOf } from './enrolment';
import { loadManagement } from './management';

function judge(device: DeviceRow, requireEnrolment: Flag): Omit<Compliance, 'deviceId'> {
  // A script's token comes from whoever runs the server, so it has nothing to report or enrol.
  const isScript = device.platform === 'script';
  const reported = device.lastReportAt !== null;
  const unenrolled = requireEnrolment && reported && !isScript && !isEnrolled(device);
  const reason =
    device.flagReason ??
    device.mdmReason ??
    (device.rooted ? complianceReasons.rooted : null) ??
    (unenrolled ? complianceReasons.notEnrolled : null) ??
    (device.held ? complianceReasons.otherDeviceFlagged : null);
  if (reason !== null) return { compliance: 'noncompliant', reason };
  return { compliance: reported || isScript ? 'compliant' : 'unknown', reason };
}

export function devicesOf(db: Db, orgId: string) {
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .selectAll('devices')
    .where('orgId', '=', orgId);
}

export async function requireDevice({ db, orgId }: Write, id: string): Promise<DeviceRow> {
  const device = await devicesOf(db, orgId).where('devices.id', '=', id).executeTakeFirst();
  if (!device) throw notFound('device');
  return device;
}

/** Stores new facts about a device, and tells it if they change its compliance. */
export async function reviseDevice(
  change: Write,
  device: DeviceRow,
  facts: Partial<DeviceRow>,
): Promise<Compliance> {
  const standing = await standingOf(change, { ...device, ...facts });
  const { requireEnrolment } = await loadManagement(change.db, change.orgId);
  const verdict = judge({ ...device, ...facts, ...standing }, requireEnrolment);
  await change.db
    .updateTable('devices')
    .set({ ...facts, ...standing, ...verdict })
    .where('id', '=', device.id)
    .execute();
  if (verdict.compliance !== device.compliance || verdict.reason !== device.reason) {
    await change.log({ kind: 'device', subjectId: device.id });
  }
  if (isFlagged(device) && !isFlagged({ ...device, ...facts, ...standing })) {
    await freeHeldDevices(change, device.userId);
  }
  return { deviceId: device.id, ...verdict };
}

const devicesOfUser = (db: Db, userId: string) =>
  db.selectFrom('devices').selectAll().where('userId', '=', userId).execute();

const isFlagged = (device: DeviceRow) => device.flagReason !== null || device.mdmReason !== null;

/** Clearing a user's last flag frees the devices that it held. */
async function freeHeldDevices(change: Write, userId: string) {
  const devices = await devicesOfUser(change.db, userId);
  if (devices.some(isFlagged)) return;
  for (const device of devices) if (device.held) await reviseDevice(change, device, { held: 0 });
}

/** Judges each of the devices again. Each is read afresh, since one's verdict can free another. */
export async function reviseDevices(
  change: Write,
  devices: Pick<DeviceRow, 'id'>[],
  facts: Partial<DeviceRow> = {},
) {
  for (const { id } of devices) await reviseDevice(change, await requireDevice(change, id), facts);
}

export interface DeviceClaim {
  userId: string;
  deviceUid: string;
  platform: PlatformName;
}

export async function findOrAddDevice({ db, now }: Write, claim: DeviceClaim): Promise<DeviceRow> {
  const devices = await devicesOfUser(db, claim.userId);
  const known = devices.find(({ deviceUid }) => deviceUid === claim.deviceUid);
  if (known) return known;
  // Otherwise a reinstall, which looks like a new device, would shed a flag.
  const held = flag(claim.platform !== 'script' && devices.some(isFlagged));
  const blank = {
    rooted: 0,
    enrolledByAdmin: 0,
    enrolment: 'none',
    compliance: 'unknown',
  } as const;
  const added = await db
    .insertInto('devices')
    .values({ ...claim, ...blank, held, id: randomUUID(), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const verdict = judge(added, 0);
  await db.updateTable('devices').set(verdict).where('id', '=', added.id).execute();
  return { ...added, ...verdict };
}

/** The administrators' flag, which a null reason clears. The MDM's is not touched. */
export const setFlag = (change: Write, device: DeviceRow, flagReason: string | null) =>
  reviseDevice(change, device, { flagReason, held: 0 });

export async function requestWipe(change: Write, device: DeviceRow): Promise<void> {
  const isOwed = device.wipeRequestedAt !== null && device.wipeConfirmedAt === null;
  // A device that has signed out holds nothing, and would never confirm.
  const wipeConfirmedAt = device.recoverySecret === null && !isOwed ? change.now : null;
  const wipe = { wipeRequestedAt: change.now, wipeConfirmedAt, recoverySecret: null };
  await reviseDevice(change, device, { ...wipe, enrolledByAdmin: 0 });
  await change.db
    .updateTable('sessions')
    .set({ state: 'wiped' })
    .where('deviceId', '=', device.id)
    .execute();
  await change.log({ kind: 'device', subjectId: device.id });
}
