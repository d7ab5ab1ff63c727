import { toHex } from '../../contract/bytes';
import { codeOf } from '../../contract/errors';
import { createAutoLock } from './access/auto-lock';
import { eraseContent } from './access/erase';
import { createGate } from './access/gate';
import { lockMoves } from './access/lock-moves';
import { signInMoves } from './access/sign-in-moves';
import type { Platform } from './ports';
import { every, ignoreFailure } from './tasks';
import type { Container } from './types';
import { countQueued } from './uploads/queue';

const clockMarkMs = 30_000;
/** Keeps copies confirmed in an app that stays in front and hears no push. */
const routineRoundMs = 15 * 60_000;

export function createContainer(platform: Platform): Container {
  const { surroundings } = platform;
  const gate = createGate(platform);
  const { records, state } = gate;
  const locks = lockMoves(gate);
  const { finishSignIn, ...signIns } = signInMoves(gate);
  const autoLock = createAutoLock(
    surroundings,
    () => gate.status().autoLockSeconds,
    () => void locks.lock().catch(ignoreFailure),
  );
  let running = new AbortController();
  let starting: Promise<void> = Promise.resolve();

  /** A finger may be enrolled, or a lockout end, while the app is away. */
  async function noteBiometrics() {
    state.biometricsAvailable = await platform.biometrics.available();
  }

  /** Reads what is stored, and finishes whatever a kill cut short. */
  async function restore() {
    [state.presetServer] = await Promise.all([
      platform.presetServer(),
      noteBiometrics(),
      platform.sweepPlaintext({ pickers: true }),
      ...Object.values(records).map((record) => record.load()),
    ]);
    const installed = records.installation.value;
    const session = records.session.value;
    if (!installed || !session || !records.keyring.value) {
      // The iOS keychain outlives an uninstall, and the installation record does not.
      if (session || records.keyring.value) await gate.wipe(installed?.signOutCause ?? null);
    } else if (records.keyring.value.passcode && gate.keys.attemptsLeft() === 0) {
      await gate.wipe('tooManyAttempts');
    } else {
      if (session.blocked) await eraseContent(platform);
      gate.connect(session, session.sessionToken);
    }
    if (!installed) {
      const deviceUid = toHex(platform.crypto.random(16));
      await records.installation.set({
        deviceUid,
        server: null,
        organisation: null,
        signOutCause: null,
      });
    }
    await gate.clock.keep();
  }

  async function round() {
    await Promise.allSettled([gate.farewells.deliver(), state.link?.checkIfDue(), gate.catchUp()]);
    await gate.clock.keep();
  }

  function watch(signal: AbortSignal) {
    const onPresence = (inFront: boolean) => {
      if (!inFront) return autoLock.left();
      autoLock.returned();
      gate.inTurn(noteBiometrics).catch(ignoreFailure);
      if (!state.online) state.link?.listen();
      void round();
    };
    const stops = [
      surroundings.onPresence(onPresence),
      surroundings.onConnection((connection) => {
        state.link?.listen();
        if (connection !== 'none') gate.farewells.deliver().catch(ignoreFailure);
      }),
      surroundings.onWake(async () => {
        await starting;
        autoLock.lockIfDue();
        await state.link?.check().catch(ignoreFailure);
        await round();
        await state.workspace?.idle();
      }),
    ];
    signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
    every(clockMarkMs, () => void gate.clock.keep(), signal);
    every(routineRoundMs, () => void round(), signal);
  }

  async function stop() {
    running.abort();
    autoLock.stop();
    gate.unlink();
    await gate.shut();
    await gate.inTurn(async () => {
      gate.unlink();
      await gate.shut();
      await gate.drained();
      state.tenant = false;
    });
  }

  async function boot(insist: boolean) {
    running.abort();
    const { signal } = (running = new AbortController());
    watch(signal);
    try {
      state.tenant = await platform.tenancy.claim({ insist, leave: stop });
      if (!state.tenant) return running.abort();
      state.failure = null;
      await gate.inTurn(restore);
      const redirect = platform.signInWindow.takeRedirect();
      if (redirect) await finishSignIn(redirect).catch(ignoreFailure);
      if (!redirect || state.signInError) {
        await gate.inTurn(gate.open);
        state.link?.check().catch(ignoreFailure);
        state.link?.listen();
      }
      gate.farewells.deliver().catch(ignoreFailure);
    } catch (error) {
      state.failure = codeOf(error);
    } finally {
      state.started = true;
      gate.publish();
    }
  }

  const start = (insist: boolean) => (starting = boot(insist));

  return {
    ...signIns,
    ...locks,
    events: gate.events,
    status: gate.status,
    workspace: () => (gate.status().access.state === 'open' ? state.workspace : null),
    start: () => start(false),
    takeOver: () => start(true),
    stop,
    retry() {
      if (!state.link) return start(false);
      const needsVerdict = state.awaitingVerdict || records.session.value?.blocked;
      return needsVerdict ? state.link.check() : gate.inTurn(gate.open);
    },
    countUnsentUploads: () => countQueued(platform.shelf),
    whileAway: autoLock.whileAway,
    deviceReport: gate.deviceReport,
  };
}
