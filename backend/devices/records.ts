import { randomUUID } from 'node:crypto';
import type { Compliance, PlatformName } from '../../contract/devices';
import { complianceReasons } from '../../contract/protocol';
import { notFound } from '../access/refusals';
import { flag, type Db, type DeviceRow } from '../db/schema';
import type { Write } from '../db/transactions';

type Facts = Pick<DeviceRow, 'flagReason' | 'held' | 'rooted' | 'lastReportAt' | 'platform'>;

function judge(facts: Facts): Omit<Compliance, 'deviceId'> {
  const reason =
    facts.flagReason ??
    (facts.rooted ? complianceReasons.rooted : null) ??
    (facts.held ? complianceReasons.otherDeviceFlagged : null);
  if (reason !== null) return { compliance: 'noncompliant', reason };
  const known = facts.lastReportAt !== null || facts.platform === 'script';
  return { compliance: known ? 'compliant' : 'unknown', reason };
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
  const verdict = judge({ ...device, ...facts });
  await change.db
    .updateTable('devices')
    .set({ ...facts, ...verdict })
    .where('id', '=', device.id)
    .execute();
  if (verdict.compliance !== device.compliance || verdict.reason !== device.reason) {
    await change.log({ kind: 'device', subjectId: device.id });
  }
  return { deviceId: device.id, ...verdict };
}

const devicesOfUser = (db: Db, userId: string) =>
  db.selectFrom('devices').selectAll().where('userId', '=', userId).execute();

const isFlagged = (device: DeviceRow) => device.flagReason !== null;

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
  const facts = { ...claim, held, flagReason: null, rooted: flag(false), lastReportAt: null };
  return db
    .insertInto('devices')
    .values({ ...facts, ...judge(facts), id: randomUUID(), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A null reason clears the flag. Clearing a user's last flag frees the devices that it held. */
export async function setFlag(change: Write, device: DeviceRow, flagReason: string | null) {
  const verdict = await reviseDevice(change, device, { flagReason, held: 0 });
  const devices = await devicesOfUser(change.db, device.userId);
  if (!devices.some(isFlagged)) {
    for (const other of devices) if (other.held) await reviseDevice(change, other, { held: 0 });
  }
  return verdict;
}

export async function requestWipe(change: Write, device: DeviceRow): Promise<void> {
  const wipe = { wipeRequestedAt: change.now, wipeConfirmedAt: null, recoverySecret: null };
  await reviseDevice(change, device, wipe);
  await change.db
    .updateTable('sessions')
    .set({ state: 'wiped' })
    .where('deviceId', '=', device.id)
    .execute();
  await change.log({ kind: 'device', subjectId: device.id });
}
