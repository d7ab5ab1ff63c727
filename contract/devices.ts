import { z } from 'zod';
import { id, moment, policy } from './model';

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
  /** From managed app config. */
  enrolmentToken: z.string().max(255).nullish(),
});
export type DeviceReport = z.infer<typeof deviceReport>;

/** The reply to a report, and to `GET /devices/me/compliance` by bearer or device token. */
export const compliance = z.object({
  deviceId: id,
  compliance: z.enum(['unknown', 'compliant', 'noncompliant']),
  reason: z.string().nullable(),
});
export type Compliance = z.infer<typeof compliance>;

/** A device as administrators see it. */
export const listedDevice = deviceReport.omit({ enrolmentToken: true }).extend({
  ...compliance.omit({ deviceId: true }).shape,
  id,
  userId: id,
  email: z.string(),
  platform: platformName,
  /** An administrator's flag, and whether a flag on another device holds this one back. */
  flagReason: z.string().nullable(),
  held: z.boolean(),
  /** The MDM's flag, which only the MDM clears. */
  mdmReason: z.string().nullable(),
  /** `removed`: the MDM says that it is not enrolled, which overrides the other ways. */
  enrolment: z.enum(['none', 'removed', 'token', 'mdm', 'administrator']),
  lastReportAt: moment.nullable(),
  wipeRequestedAt: moment.nullable(),
  wipeConfirmedAt: moment.nullable(),
});
export type ListedDevice = z.infer<typeof listedDevice>;

/** `PUT /admin/devices/{id}/compliance`: sets or clears the administrators' flag. */
export const deviceVerdict = z.object({
  compliance: z.enum(['compliant', 'noncompliant']),
  reason: z.string().trim().max(255).nullish(),
});
export type DeviceVerdict = z.infer<typeof deviceVerdict>;

/** `PUT /admin/devices/{id}/enrolment`: enrols a device by hand, or takes that back. */
export const deviceEnrolment = z.object({ enrolled: z.boolean() });

/**
 * The `data` of an event on `GET /devices/me/events`, a server-sent event stream opened with the
 * device token. A push says only what to ask about: `compliance` also stands for a wipe, and
 * `changes` also for policy.
 */
export type Push = 'compliance' | 'changes';

/** `GET /devices/me/policy`. A locked device has no other way to learn that it must sign in again. */
export const devicePolicy = policy.extend({ sessionEnded: z.literal(true).optional() });
export type DevicePolicy = z.infer<typeof devicePolicy>;
