import type { Compliance, DeviceReport } from '../../../contract/devices';
import { codeOf } from '../../../contract/errors';
import type { Policy } from '../../../contract/model';
import { complianceReasons } from '../../../contract/protocol';
import { deviceCalls } from '../../api/access-calls';
import { scoped, type Send } from '../../api/client';
import { batched, coalesced, ignoreFailure } from '../tasks';
import type { Clock } from './clock';
import { keepListening } from './push';
import type { Session, StoredRecord } from './records';
import { createTokens } from './tokens';

const recheckAfterMs = 15 * 60_000;
const probeAfterMs = 3000;
const reportAfterMs = 24 * 60 * 60_000;

const enrolmentIn = ({ serial, enrolmentToken }: DeviceReport) =>
  JSON.stringify([serial, enrolmentToken]);

export interface Verdicts {
  compliant(): Promise<void>;
  blocked(reason: string | null): Promise<void>;
  wiped(): Promise<void>;
  ended(): Promise<void>;
  changed(): void;
}

interface Needs {
  send: Send;
  clock: Clock;
  record: StoredRecord<Session>;
  report(): Promise<DeviceReport>;
  online(): boolean;
  refreshProof(): string | undefined;
  verdicts: Verdicts;
}

export type SessionLink = ReturnType<typeof linkSession>;

/** One session's line to the backend: its tokens, compliance checks and pushes. */
export function linkSession(needs: Needs, session: Session, sessionToken: string | null) {
  const { clock, record, verdicts } = needs;
  const life = new AbortController();
  const shared = { baseURL: session.server, lifetime: life.signal };
  let checkedAt = -Infinity;

  function onFailure(error: unknown) {
    if (life.signal.aborted) return;
    const code = codeOf(error);
    if (code === 'device_wiped') verdicts.wiped().catch(ignoreFailure);
    if (code === 'session_ended') verdicts.ended().catch(ignoreFailure);
    if (code === 'device_noncompliant') check().catch(ignoreFailure);
  }

  const calls = deviceCalls(scoped(needs.send, shared, onFailure), session.deviceToken);
  const tokens = createTokens(calls, record, needs.refreshProof, sessionToken);

  async function sendReport(report: DeviceReport) {
    const reportedAs = enrolmentIn(report);
    // If the answer never comes, the backend may hold either report.
    if ((record.value?.reportedAs ?? reportedAs) !== reportedAs) {
      await record.update({ reportedAs: undefined }).catch(ignoreFailure);
    }
    const answer = await calls.report(report);
    await record.update({ reportedAt: clock.now(), reportedAs }).catch(ignoreFailure);
    return answer;
  }

  async function ask(): Promise<Pick<Compliance, 'compliance' | 'reason'>> {
    const report = await needs.report();
    if (report.rooted) {
      // Blocked even with no signal; the backend hears of it when it can.
      sendReport(report).catch(ignoreFailure);
      return { compliance: 'noncompliant', reason: complianceReasons.rooted };
    }
    const { reportedAt = null, reportedAs, blocked, ended } = record.value ?? {};
    const outdated = reportedAt === null || clock.now() - reportedAt >= reportAfterMs;
    // A token that has only just arrived must count before a verdict deletes the offline copies.
    const reportDue = outdated || blocked || reportedAs !== enrolmentIn(report);
    const answer = reportDue && !ended ? await sendReport(report) : await calls.compliance();
    return answer.compliance === 'unknown' && !ended ? sendReport(report) : answer;
  }

  const check: () => Promise<void> = coalesced(async () => {
    const { compliance, reason } = await ask();
    if (life.signal.aborted) return;
    checkedAt = clock.now();
    if (compliance === 'noncompliant') await verdicts.blocked(reason);
    if (compliance === 'compliant') await verdicts.compliant();
  });

  let stream: ReturnType<typeof keepListening> | undefined;

  /** Calls can fail while the stream lives on, and only a new reply says "online" again. */
  const probe: () => void = batched(
    () => needs.online() || calls.ping().catch(() => stream?.isOpen() && probe()),
    probeAfterMs,
    life.signal,
  );

  async function policy(): Promise<Policy> {
    const { sessionEnded, ...heard } = await calls.policy();
    // A new sign-in may have replaced the record meanwhile.
    const isNews = record.value?.deviceToken === session.deviceToken && !record.value.ended;
    if (sessionEnded && isNews && !life.signal.aborted) await verdicts.ended();
    return heard;
  }

  return {
    tokens,
    check,
    checkIfDue: async () => (clock.now() - checkedAt >= recheckAfterMs ? check() : undefined),
    /** Opens the event stream, or opens it afresh after the network changed. */
    listen() {
      if (stream) return stream.reconnect();
      stream = keepListening(
        calls,
        (push) => (push === 'changes' ? verdicts.changed() : void check().catch(ignoreFailure)),
        life.signal,
      );
    },
    probe,
    /** Where a proxy blocks the stream, nothing else would start a sync. */
    returned: batched(verdicts.changed, probeAfterMs, life.signal),
    policy,
    /** Calls with the bearer token, which end with `lifetime`. */
    asUser: (lifetime: AbortSignal) =>
      scoped(needs.send, { ...shared, lifetime, bearer: tokens }, onFailure),
    close: () => life.abort(),
  };
}
