import { deviceManagement, deviceManagementChange, issuedSecret } from '../../contract/identity';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { flag, isoTimeOrNull, type Db } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { noContent, type Api, type Caller } from '../http/api';
import { digestOf, newSecret } from '../random-secrets';
import { loadManagement, storeManagement } from './management';
import { devicesOf, requireDevice, reviseDevice, reviseDevices } from './records';

const address = '/admin/device-management';
const config = { admits: 'admin' } as const;

async function present(db: Db, orgId: string) {
  const stored = await loadManagement(db, orgId);
  return {
    requireEnrolment: stored.requireEnrolment === 1,
    enrolmentTokenCreatedAt: isoTimeOrNull(stored.enrolmentTokenCreatedAt),
    mdmKeyCreatedAt: isoTimeOrNull(stored.mdmKeyCreatedAt),
  };
}

/** So that no change made here shuts out the administrator who makes it. */
async function keepEnrolled(change: Write, caller: Caller) {
  const { requireEnrolment } = await loadManagement(change.db, change.orgId);
  const device = await requireDevice(change, caller.device.id);
  if (requireEnrolment && device.enrolment === 'none' && device.platform !== 'script') {
    await reviseDevice(change, device, { enrolledByAdmin: 1 });
  }
}

const secrets = [
  {
    topic: 'enrolmentToken',
    path: 'enrolment-token',
    name: 'the enrolment token',
    async undo(change: Write) {
      const holders = devicesOf(change.db, change.orgId).where(
        'enrolmentTokenHash',
        'is not',
        null,
      );
      await reviseDevices(change, await holders.execute(), { enrolmentTokenHash: null });
    },
  },
  {
    topic: 'mdmKey',
    path: 'mdm-key',
    name: "the MDM's key",
    // Otherwise the flags of an MDM that is gone could never be cleared.
    async undo(change: Write) {
      await change.db.deleteFrom('mdmReports').where('orgId', '=', change.orgId).execute();
      const known = devicesOf(change.db, change.orgId).where('mdmSerial', 'is not', null);
      await reviseDevices(change, await known.execute());
    },
  },
] as const;

export function managementRoutes(api: Api, context: Context) {
  const response = { 200: deviceManagement };

  api.get(
    address,
    { config, schema: { summary: 'Get the settings of device management', response } },
    ({ caller }) => present(context.db, caller.user.orgId),
  );

  api.patch(
    address,
    {
      config,
      schema: { summary: 'Require enrolment, or stop', body: deviceManagementChange, response },
    },
    ({ caller, body }) =>
      write(context, caller.user.orgId, async (change) => {
        await storeManagement(change, { requireEnrolment: flag(body.requireEnrolment) });
        await keepEnrolled(change, caller);
        const unenrolled = devicesOf(change.db, change.orgId);
        await reviseDevices(
          change,
          await unenrolled.where('enrolment', 'in', ['none', 'removed']).execute(),
        );
        const action = { topic: 'enrolment', verb: 'changed', details: body } as const;
        await recordAction(change, caller.user, action);
        return present(change.db, change.orgId);
      }),
  );

  for (const { topic, path, name, undo } of secrets) {
    const store = (change: Write, hash: string | null) =>
      storeManagement(change, {
        [`${topic}Hash`]: hash,
        [`${topic}CreatedAt`]: hash && change.now,
      });

    api.post(
      `${address}/${path}`,
      { config, schema: { summary: `Make or replace ${name}`, response: { 200: issuedSecret } } },
      ({ caller }) =>
        write(context, caller.user.orgId, async (change) => {
          const earlier = (await loadManagement(change.db, change.orgId))[`${topic}Hash`];
          const secret = newSecret();
          await store(change, digestOf(secret));
          await recordAction(change, caller.user, { topic, verb: earlier ? 'renewed' : 'added' });
          return { secret };
        }),
    );

    api.delete(
      `${address}/${path}`,
      { config, schema: { summary: `Revoke ${name}, and all that it did`, response: noContent } },
      async ({ caller }, reply) => {
        await write(context, caller.user.orgId, async (change) => {
          await store(change, null);
          await undo(change);
          await keepEnrolled(change, caller);
          await recordAction(change, caller.user, { topic, verb: 'removed' });
        });
        return reply.code(204).send();
      },
    );
  }
}
