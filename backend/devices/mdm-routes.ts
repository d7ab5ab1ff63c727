import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { compliance } from '../../contract/devices';
import { SatchelError } from '../../contract/errors';
import { mdmReport } from '../../contract/identity';
import { complianceReasons } from '../../contract/protocol';
import type { Context } from '../context';
import { flag, type Db } from '../db/schema';
import { write } from '../db/transactions';
import { cleanEmail } from '../directory/users';
import type { Api } from '../http/api';
import { digestOf } from '../random-secrets';
import { bearerOf } from '../sign-in/admission';
import { cleanSerial } from './enrolment';
import { devicesOf, reviseDevices } from './records';

async function organisationOfKey(db: Db, request: FastifyRequest): Promise<string> {
  const found = await db
    .selectFrom('deviceManagement')
    .select('orgId')
    .where('mdmKeyHash', '=', digestOf(bearerOf(request) ?? ''))
    .executeTakeFirst();
  if (!found) throw new SatchelError('unauthenticated', 'Send the MDM key as the bearer token.');
  return found.orgId;
}

export function mdmRoutes(api: Api, context: Context) {
  api.put(
    '/mdm/devices/:serial',
    {
      config: { admits: 'key' },
      onRequest: async (request) => void (await organisationOfKey(context.db, request)),
      schema: {
        summary: "Report a device's enrolment and compliance, with the MDM key",
        params: z.object({ serial: z.string().trim().min(1).max(255) }),
        body: mdmReport,
        response: { 200: z.object({ devices: z.array(compliance) }) },
      },
    },
    async (request) =>
      write(context, await organisationOfKey(context.db, request), async (change) => {
        const { db, orgId } = change;
        // A report stored just after the key was revoked could never be taken back.
        await organisationOfKey(db, request);
        const { body } = request;
        const serial = cleanSerial(request.params.serial);
        const flagged = body.compliance === 'noncompliant';
        const report = {
          email: cleanEmail(body.email),
          enrolled: flag(body.enrolled),
          reason: flagged ? body.reason || complianceReasons.flagged : null,
        };
        await db
          .insertInto('mdmReports')
          .values({ orgId, serial, ...report })
          .onConflict((conflict) => conflict.columns(['orgId', 'serial']).doUpdateSet(report))
          .execute();
        const matching = devicesOf(db, orgId).where('mdmSerial', '=', serial).orderBy('devices.id');
        await reviseDevices(change, await matching.execute());
        const devices = await matching.execute();
        return { devices: devices.map((device) => ({ ...device, deviceId: device.id })) };
      }),
  );
}
