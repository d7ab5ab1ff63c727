// The real container on a device made of memory, whose network, clock and life a test controls.
import { EventEmitter } from 'node:events';
import { Mutex } from 'async-mutex';
import { submitSignIn } from '../../backend/testing';
import { phoneRedirectUri } from '../../contract/protocol';
import { createContainer } from '../../src/container';
import { createMemoryDisk } from '../../testing/device/memory-disk';
import { nodeCrypto } from '../../testing/device/node-crypto';

export const passcode = '271828';

export function createDevice({ backend, time }, firstAccount) {
  let signals = new EventEmitter();
  let run = { alive: false };
  let biometricSecret = null;
  const favourites = new Mutex();

  const device = {
    disk: createMemoryDisk(),
    account: firstAccount,
    container: null,
    connection: 'unmetered',
    clockSkew: 0,
    /** Added to the monotonic clock, to end a wait without sitting through it. */
    skipped: 0,
    rooted: false,
    enrolmentToken: undefined,
    /** A promise here holds the biometric prompt open. */
    finger: null,
    credentialsAsked: 0,
    requests: [],
    /** `(path, request, pass) => Response`, in the place of the network. */
    intercept: null,
    /** The address that the backend had when this device's storage was written. */
    movedFrom: backend.origin,
    /** Called before each write, and may kill the app. */
    onWrite: null,

    get workspace() {
      return device.container.workspace();
    },
    get access() {
      return device.container.status().access;
    },
    isAlive: () => run.alive,

    /** Nothing that the old run does from here on reaches the disk or the network. */
    kill() {
      run.alive = false;
      device.container?.stop().catch(() => {});
    },

    async launch() {
      device.kill();
      signals = new EventEmitter();
      device.container = createContainer(platformFor((run = { alive: true }), signals));
      await device.container.start();
    },

    async signIn() {
      if (device.access.state === 'setup')
        await device.container.chooseOrganisation(device.account.org);
      await device.container.signIn('en');
      if (device.access.state === 'needsPasscode') await device.container.setPasscode(passcode);
    },

    async restart() {
      await device.launch();
      await device.container.unlock(passcode);
    },

    setConnection(connection) {
      device.connection = connection;
      signals.emit('connection', connection);
    },
    setInFront: (inFront) => signals.emit('presence', inFront),
    wake: () => Promise.all(signals.listeners('wake').map((listener) => listener())),
    enrolNewFinger: () => (biometricSecret = null),
  };

  /**
   * Of two requests about a favourite, the later to arrive wins. A person takes seconds to unlock
   * again, by which time one that a kill or a lock cut off has arrived. A test takes no time.
   */
  async function send(url, request) {
    if (!url.endsWith('/favourite')) return fetch(url, request);
    request.signal?.throwIfAborted();
    const reply = await favourites.runExclusive(() => fetch(url, { ...request, signal: null }));
    request.signal?.throwIfAborted();
    return reply;
  }

  function platformFor(life, emitter) {
    const assertAlive = () => {
      if (!life.alive) throw new Error('The app was killed.');
    };
    const on = (name) => (listener) => {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    };
    return {
      name: 'ios',
      crypto: nodeCrypto,
      ...device.disk.mount((what) => {
        assertAlive();
        device.onWrite?.(what);
        assertAlive();
      }),
      biometrics: {
        available: async () => true,
        keep: async (secret) => void (biometricSecret = secret),
        release: async () => (await device.finger, biometricSecret),
        forget: async () => void (biometricSecret = null),
      },
      signInWindow: {
        redirectUri: phoneRedirectUri,
        takeRedirect: () => null,
        async open(url) {
          assertAlive();
          device.credentialsAsked++;
          return (await submitSignIn(backend.app, url, device.account)).headers.location;
        },
      },
      surroundings: {
        connection: async () => device.connection,
        onConnection: on('connection'),
        onPresence: on('presence'),
        onWake: on('wake'),
        now: () => time.now() + device.clockSkew,
        elapsed: () => performance.now() + device.skipped,
      },
      tenancy: { claim: async () => true },
      async fetch(url, request) {
        assertAlive();
        if (device.connection === 'none') throw new TypeError('Network request failed');
        const path = `${request.method} ${new URL(url).pathname}`;
        device.requests.push({ path, headers: request.headers });
        const pass = () => send(url.replace(device.movedFrom, backend.origin), request);
        return device.intercept ? device.intercept(path, request, pass) : pass();
      },
      presetServer: async () => backend.origin,
      identity: async () => ({
        model: 'Test',
        osVersion: null,
        serial: null,
        imei: null,
        simId: null,
        phoneNumber: null,
        macAddress: null,
        ssid: null,
        rooted: device.rooted,
        enrolmentToken: device.enrolmentToken,
      }),
      sweepPlaintext: async () => {},
    };
  }

  return device;
}
