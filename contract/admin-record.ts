import { z } from 'zod';
import { id, moment } from './model';

/** What an administrator acted on. */
export const recordTopic = z.enum([
  'policy',
  'user',
  'password',
  'group',
  'groupMember',
  'assignment',
  'device',
  'repository',
  'gateway',
  'provider',
  'enrolment',
  'enrolmentToken',
  'mdmKey',
]);
export type RecordTopic = z.infer<typeof recordTopic>;

/** `renewed` is a new secret in place of the old one. */
export const recordVerb = z.enum([
  'added',
  'changed',
  'removed',
  'renewed',
  'disabled',
  'enabled',
  'flagged',
  'cleared',
  'wiped',
]);
export type RecordVerb = z.infer<typeof recordVerb>;

export const recordDetails = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);
export type RecordDetails = z.infer<typeof recordDetails>;

export const recordedAction = z.object({
  id,
  actorId: id,
  actorEmail: z.string(),
  topic: recordTopic,
  verb: recordVerb,
  /** The name or address of the thing at the time. Empty where the topic says it all. */
  subject: z.string(),
  details: recordDetails,
  createdAt: moment,
});
export type RecordedAction = z.infer<typeof recordedAction>;
