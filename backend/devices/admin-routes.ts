import { compliance, deviceEnrolment, deviceVerdict } from '../../contract/devices';
import { complianceReasons } from '../../contract/protocol';
import { recordAction, type AdminAction } from '../admin/record';
import type { Context } from '../context';
import { flag, type DeviceRow } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { idParams, noContent, type Api, type Caller } from '../http/api';
import { requestWipe, requireDevice, reviseDevice, setFlag } from './records';

export function deviceAdminRoutes(api: Api, context: Context) {
  function actOn<Result>(
    { user }: Caller,
    id: string,
    { verb, details }: Pick<AdminAction, 'verb' | 'details'>,
    act: (change: Write, device: DeviceRow) => Promise<Result>,
  ) {
    return write(context, user.orgId, async (change) => {
      const device = await requireDevice(change, id);
      const owner = change.db.selectFrom('users').select('email').where('id', '=', device.userId);
      const { email: subject } = await owner.executeTakeFirstOrThrow();
      const named = { model: device.model ?? device.platform, ...details };
      await recordAction(change, user, { topic: 'device', verb, subject, details: named });
      return act(change, device);
    });
  }

  api.put(
    '/admin/devices/:id/compliance',
    {
      config: { admits: 'admin' },
      schema: {
        summary: 'Flag a device, or clear its flag',
        params: idParams,
        body: deviceVerdict,
        response: { 200: compliance },
      },
    },
    ({ caller, params, body }) => {
      const flagged = body.compliance === 'noncompliant';
      const reason = flagged ? body.reason || complianceReasons.flagged : null;
      return actOn(
        caller,
        params.id,
        flagged ? { verb: 'flagged', details: { reason } } : { verb: 'cleared' },
        (change, device) => setFlag(change, device, reason),
      );
    },
  );

  api.put(
    '/admin/devices/:id/enrolment',
    {
      config: { admits: 'admin' },
      schema: {
        summary: 'Enrol a device by hand, or take that back',
        params: idParams,
        body: deviceEnrolment,
        response: { 200: compliance },
      },
    },
    ({ caller, params, body: { enrolled } }) =>
      actOn(caller, params.id, { verb: 'changed', details: { enrolled } }, (change, device) =>
        reviseDevice(change, device, { enrolledByAdmin: flag(enrolled) }),
      ),
  );

  api.post(
    '/admin/devices/:id/wipe',
    {
      config: { admits: 'admin' },
      schema: { summary: 'Wipe a device', params: idParams, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await actOn(caller, params.id, { verb: 'wiped' }, requestWipe);
      return reply.code(204).send();
    },
  );
}
