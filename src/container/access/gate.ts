import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';
import type { DeviceReport } from '../../../contract/devices';
import { SatchelError, codeOf, hasCode } from '../../../contract/errors';
import type { Policy } from '../../../contract/model';
import { createClient } from '../../api/client';
import type { Platform } from '../ports';
import { ignoreFailure } from '../tasks';
import type { ContainerEvents, SignOutCause } from '../types';
import { openWorkspace } from '../workspace';
import { createClock } from './clock';
import { eraseContainer, eraseContent, eraseCopies } from './erase';
import { createFarewells } from './farewells';
import { createKeys } from './keys';
import { beginOpening, type Opening } from './opening';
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
  let opening: Opening | null = null;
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
    if (online) state.link?.returned();
    else state.link?.probe();
    // Only this field: a move under way publishes the rest when it is whole.
    status = { ...status, online };
    events.emit('status');
  }

  /** Moves run one at a time, and the app hears of each when it ends. */
  const inTurn = <Result>(move: () => Promise<Result>) =>
    turns.runExclusive(() => move().finally(publish));

  /** Takes effect at once: every call, read and write of the workspace fails from here on. */
  function closeWorkspace() {
    drained = Promise.all([drained, opening?.close()]);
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
    await drained;
    const { link } = state;
    const session = records.session.value;
    state.failure = null;
    if (!link || !session || !records.keyring.value || session.ended || session.blocked) return;
    if (state.workspace || state.passcodeWanted) return;
    if (!state.released && records.keyring.value.passcode) return;
    const { lifetime: signal, shelf, lasting } = (opening = beginOpening(platform.shelf));
    try {
      const released = state.released ?? (await releaseWithoutPasscode(link));
      if (signal.aborted) return;
      if (!released) return await records.session.update({ ended: true });
      state.released = released;
      const workspace = await openWorkspace({
        platform: { ...platform, shelf },
        lasting,
        heardPolicy: session.heardPolicy,
        key: released.key,
        send: link.asUser(signal),
        clock,
        events,
        lifetime: signal,
        online: () => state.online,
        passcodeSet: () => records.keyring.value?.passcode !== undefined,
        onPolicy: applyPolicy,
      });
      if (session.heardPolicy)
        await records.session.update({ heardPolicy: undefined }).catch(ignoreFailure);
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
    opening?.cutShort();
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
    const erased = drained.then(() => eraseContent(platform));
    drained = erased.catch(ignoreFailure);
    await Promise.all([noted, erased]);
  }

  /** Syncs if the container is open. A shut one can still hear of policy, and act on some of it. */
  async function catchUp() {
    const { link, workspace } = state;
    if (workspace) return workspace.sync();
    const isShut = () => state.link === link && !state.released && !records.session.value?.blocked;
    if (!link || !records.keyring.value?.passcode || !isShut()) return;
    const heardPolicy = await link.policy();
    if (!isShut()) return;
    applyPolicy(heardPolicy);
    if (JSON.stringify(heardPolicy) !== JSON.stringify(records.session.value?.heardPolicy)) {
      await records.session.update({ heardPolicy });
    }
    publish();
    if (heardPolicy.allowOffline) return;
    await (drained = drained.then(() => eraseCopies(platform)).catch(ignoreFailure));
  }

  async function deviceReport(): Promise<DeviceReport> {
    const deviceUid = records.installation.value?.deviceUid;
    if (!deviceUid) throw new SatchelError('container_closed', 'The container has not started.');
    return { ...(await platform.identity()), platform: platform.name, deviceUid };
  }

  function connect(session: Session, sessionToken: string | null): SessionLink {
    unlink();
    // A verdict takes hold before its turn, since the move ahead may be waiting for a finger.
    const inItsTurn = (move: () => Promise<void>) =>
      inTurn(async () => (state.link === link ? move() : undefined));
    const link: SessionLink = linkSession(
      {
        send,
        clock,
        record: records.session,
        report: deviceReport,
        online: () => state.online,
        refreshProof: () => state.released?.refreshProof,
        verdicts: {
          blocked: block,
          async wiped() {
            void shut();
            records.keyring.set(null).catch(ignoreFailure);
            records.installation.update({ signOutCause: 'wiped' }).catch(ignoreFailure);
            publish();
            await inItsTurn(() => wipe('wiped'));
          },
          async ended() {
            void shut();
            state.failure = null;
            const noted = records.session.update({ ended: true });
            publish();
            await noted;
          },
          async compliant() {
            if (
              ['open', 'locked', 'needsPasscode'].includes(status.access.state) &&
              !state.awaitingVerdict
            )
              return;
            await inItsTurn(async () => {
              state.awaitingVerdict = false;
              if (records.session.value?.blocked) await records.session.update({ blocked: null });
              await open();
            });
          },
          changed: () => void catchUp().catch(ignoreFailure),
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
    catchUp,
  };
}
