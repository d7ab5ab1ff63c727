import type { DeviceReport } from '../../contract/devices';
import type { EnrolmentColumns } from '../db/identity-rows';
import type { DeviceRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { digestOf } from '../random-secrets';
import { loadManagement } from './management';

/** Consoles differ in how they write one serial number. */
export const cleanSerial = (serial: string) => serial.trim().toUpperCase();

export const isEnrolled = ({ enrolment }: Pick<DeviceRow, 'enrolment'>) =>
  enrolment !== 'none' && enrolment !== 'removed';

/** What a device's own report changes about its enrolment. */
export async function claimsOf({ db, orgId }: Write, device: DeviceRow, report: DeviceReport) {
  const current = (await loadManagement(db, orgId)).enrolmentTokenHash;
  const shown = report.enrolmentToken ? digestOf(report.enrolmentToken) : null;
  // A replaced token enrols nobody new, but holds while the MDM hands out the next one.
  const accepted = shown === current || shown === device.enrolmentTokenHash;
  // Leaving the MDM also takes the serial number away, which must not shed what the MDM said.
  const refused = device.mdmReason !== null || device.enrolment === 'removed';
  const serial = refused ? null : cleanSerial(report.serial ?? '');
  return { enrolmentTokenHash: accepted ? shown : null, mdmSerial: serial || device.mdmSerial };
}

type Claims = Omit<EnrolmentColumns, 'enrolment' | 'mdmReason'> & Pick<DeviceRow, 'userId'>;

function findReport({ db, orgId }: Write, serial: string) {
  return db
    .selectFrom('mdmReports')
    .leftJoin('users', (join) =>
      join
        .onRef('users.orgId', '=', 'mdmReports.orgId')
        .onRef('users.email', '=', 'mdmReports.email'),
    )
    .select(['enrolled', 'reason', 'users.id as ownerId'])
    .where('mdmReports.orgId', '=', orgId)
    .where('serial', '=', serial)
    .executeTakeFirst();
}

/** Weighs the token, the administrator's word and the MDM's latest report. */
export async function standingOf(change: Write, device: Claims) {
  const report = device.mdmSerial === null ? undefined : await findReport(change, device.mdmSerial);
  function enrolment(): DeviceRow['enrolment'] {
    if (report && !report.enrolled) return 'removed';
    if (device.enrolledByAdmin) return 'administrator';
    // A serial number is no secret, so it enrols only the user whom the MDM names.
    if (report?.ownerId === device.userId) return 'mdm';
    return device.enrolmentTokenHash === null ? 'none' : 'token';
  }
  return { enrolment: enrolment(), mdmReason: report?.reason ?? null };
}
