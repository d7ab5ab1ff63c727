import { z } from 'zod';
import { id } from './model';

export const platformName = z.enum(['ios', 'android', 'web', 'script']);
export type PlatformName = z.infer<typeof platformName>;

const exposed = z.string().max(255).nullable().default(null);

/** `POST /devices/report`. What the system hides is null. */
export const deviceReport = z.object({
  platform: z.string().min(1).max(32),
  deviceUid: z.string().min(1).max(128),
  model: exposed,
  osVersion: exposed,
  serial: exposed,
  imei: exposed,
  simId: exposed,
  phoneNumber: exposed,
  macAddress: exposed,
  ssid: exposed,
  rooted: z.boolean().default(false),
});
export type DeviceReport = z.infer<typeof deviceReport>;

/** The reply to a report, and to `GET /devices/me/compliance` by bearer or device token. */
export const compliance = z.object({
  deviceId: id,
  compliance: z.enum(['unknown', 'compliant', 'noncompliant']),
  reason: z.string().nullable(),
});
export type Compliance = z.infer<typeof compliance>;

/**
 * The `data` of an event on `GET /devices/me/events`, a server-sent event stream opened with the
 * device token. A push says only what to ask about: `compliance` also stands for a wipe, and
 * `changes` also for policy.
 */
export type Push = 'compliance' | 'changes';
