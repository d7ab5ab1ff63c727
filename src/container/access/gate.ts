import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';
import type { DeviceReport } from '../../../contract/devices';
import { SatchelError, codeOf, hasCode } from '../../../contract/errors';
import type { Policy } from '../../../contract/model';
import { createClient } from '../../api/client';
import type { Platform } from '../ports';
import { fenceShelf } from '../sealing/fence';
import { ignoreFailure } from '../tasks';
import type { ContainerEvents, SignOutCause } from '../types';
import { openWorkspace } from '../workspace';
import { createClock } from './clock';
import { eraseContainer, eraseContent } from './erase';
import { createFarewells } from './farewells';
import { createKeys } from './keys';
import { createRecords, type Session } from './records';
import { linkSession, type SessionLink } from './session-link';
import { newRunState, statusOf } from './status';

export type Gate = ReturnType<typeof createGate>;

/** Holds the facts that decide access, and the moves between them: open, shut, block, wipe. */
export function createGate(platform: Platform) {
  const events = new EventEmitter<ContainerEvents>();
  const records = createRecords(platform);
  const clock = createClock(platform.surroundings, records.clock);
  const keys = createKeys(platform, records.keyring);
  const turns = new Mutex();

  const state = newRunState();
  let life = new AbortController();
  let fence: ReturnType<typeof fenceShelf> | null = null;
  let drained: Promise<unknown> = Promise.resolve();

  const send = createClient((...request) => platform.fetch(...request), {
    answered(serverTime) {
      clock.correct(serverTime);
      setOnline(true);
    },
    unreachable: () => setOnline(false),
  });
  const farewells = createFarewells(send, records);

  const describe = () => statusOf(state, records, keys.attemptsLeft());
  let status = describe();
  function publish() {
    const next = describe();
    if (JSON.stringify(next) === JSON.stringify(status)) return;
    status = next;
    events.emit('status');
  }

  function setOnline(online: boolean) {
    if (state.online === online) return;
    state.online = online;
    if (!online) state.link?.probe();
    // Only this field: a move under way publishes the rest when it is whole.
    status = { ...status, online };
    events.emit('status');
  }

  /** Moves run one at a time, and the app hears of each when it ends. */
  const inTurn = <Result>(move: () => Promise<Result>) =>
    turns.runExclusive(() => move().finally(publish));

  /** Takes effect at once: every call, read and write of the workspace fails from here on. */
  function closeWorkspace() {
    life.abort();
    drained = Promise.all([drained, fence?.drained()]);
    fence = null;
    state.workspace = null;
  }

  function shut() {
    closeWorkspace();
    state.released = null;
    state.passcodeWanted = false;
    state.awaitingVerdict = false;
    state.link?.tokens.forget();
    return platform.sweepPlaintext({ pickers: false }).catch(ignoreFailure);
  }

  const passcodeMissing = (policy: Policy) =>
    policy.passcodeRequired && !records.keyring.value?.passcode;

  function applyPolicy(policy: Policy) {
    if (records.keyring.value?.failureLimit !== policy.wipeAfterFailedUnlocks) {
      records.keyring.update({ failureLimit: policy.wipeAfterFailedUnlocks }).catch(ignoreFailure);
    }
    if (!state.workspace || !passcodeMissing(policy)) return;
    closeWorkspace();
    state.passcodeWanted = true;
    publish();
  }

  async function releaseWithoutPasscode(link: SessionLink) {
    const proof = records.keyring.value?.bareProof;
    return proof
      ? keys.byRecovery((await link.tokens.refresh(proof)).recoverySecret)
      : keys.byBareKey();
  }

  /** Opens the workspace if the facts allow it. What stands in the way shows in the status. */
  async function open() {
    const { link } = state;
    const session = records.session.value;
    state.failure = null;
    if (!link || !session || session.ended || session.blocked) return;
    if (state.workspace || state.passcodeWanted) return;
    if (!state.released && records.keyring.value?.passcode) return;
    const { signal } = (life = new AbortController());
    try {
      const released = state.released ?? (await releaseWithoutPasscode(link));
      if (signal.aborted) return;
      if (!released) return await records.session.update({ ended: true });
      state.released = released;
      await drained;
      fence = fenceShelf(platform.shelf, signal);
      const workspace = await openWorkspace({
        platform: { ...platform, shelf: fence.shelf },
        key: released.key,
        send: link.asUser(signal),
        clock,
        events,
        lifetime: signal,
        online: () => state.online,
        passcodeSet: () => records.keyring.value?.passcode !== undefined,
        onPolicy: applyPolicy,
      });
      state.passcodeWanted = !signal.aborted && passcodeMissing(workspace.policy());
      if (state.passcodeWanted) closeWorkspace();
      if (signal.aborted) return;
      await keys.allowWithoutPasscode(released);
      if (signal.aborted) return;
      state.workspace = workspace;
      applyPolicy(workspace.policy());
      workspace.begin();
    } catch (error) {
      const interrupted =
        signal.aborted || hasCode(error, 'device_wiped', 'session_ended', 'device_noncompliant');
      closeWorkspace();
      if (!interrupted) state.failure = codeOf(error);
    }
  }

  function unlink() {
    state.link?.close();
    state.link = null;
  }

  async function wipe(cause: SignOutCause | null, { keepCookie = false } = {}) {
    unlink();
    void shut();
    state.failure = null;
    const erased = eraseContainer(platform, records, drained, farewells.add);
    const noted = records.installation.update({ signOutCause: cause }).catch(ignoreFailure);
    publish();
    try {
      await Promise.all([erased, noted]);
    } finally {
      if (!keepCookie) farewells.deliver().catch(ignoreFailure);
    }
  }

  async function block(reason: string | null) {
    // With no passcode the key stays, so that Retry needs no second sign-in.
    if (records.keyring.value?.passcode) void shut();
    else closeWorkspace();
    const noted = records.session.update({ blocked: { reason } }).catch(ignoreFailure);
    publish();
    await Promise.all([noted, drained]);
    await eraseContent(platform);
  }

  async function deviceReport(): Promise<DeviceReport> {
    const deviceUid = records.installation.value?.deviceUid;
    if (!deviceUid) throw new SatchelError('container_closed', 'The container has not started.');
    return { ...(await platform.identity()), platform: platform.name, deviceUid };
  }

  function connect(session: Session, sessionToken: string | null): SessionLink {
    unlink();
    /** Content closes before the turn comes, since the move ahead may be waiting on the network. */
    const verdict = (move: () => Promise<void>, closes = true) => {
      if (closes && state.link === link) closeWorkspace();
      return inTurn(async () => (state.link === link ? move() : undefined));
    };
    const link: SessionLink = linkSession(
      {
        send,
        clock,
        record: records.session,
        report: deviceReport,
        online: () => state.online,
        refreshProof: () => state.released?.refreshProof,
        verdicts: {
          blocked: (reason) => verdict(() => block(reason)),
          wiped: () => verdict(() => wipe('wiped')),
          ended: () =>
            verdict(async () => {
              await shut();
              state.failure = null;
              await records.session.update({ ended: true });
            }),
          compliant: () =>
            verdict(async () => {
              state.awaitingVerdict = false;
              if (records.session.value?.blocked) await records.session.update({ blocked: null });
              await open();
            }, false),
          changed: () => void state.workspace?.sync().catch(ignoreFailure),
        },
      },
      session,
      sessionToken,
    );
    return (state.link = link);
  }

  return {
    platform,
    events,
    records,
    clock,
    keys,
    state,
    send,
    farewells,
    status: () => status,
    drained: () => drained,
    publish,
    inTurn,
    open,
    shut,
    wipe,
    connect,
    unlink,
    deviceReport,
  };
}
