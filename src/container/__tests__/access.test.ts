import fc from 'fast-check';
import { accessOf } from '../access/access-state';
import { createClock } from '../access/clock';
import { cleanServerAddress } from '../access/hosted-sign-in';
import { decodeRecord } from '../formats';

const ready = {
  started: true,
  tenant: true,
  organisationChosen: true,
  serverPreset: true,
  session: 'live',
  signOutCause: null,
  blocked: null,
  failure: null,
  passcodeSet: true,
  passcodeWanted: false,
  awaitingVerdict: false,
  attemptsLeft: 10,
  workspaceOpen: true,
};
const obstacles = [
  { started: false },
  { tenant: false },
  { organisationChosen: false },
  { session: 'none' },
  { session: 'ended' },
  { blocked: { reason: null } },
  { failure: 'unreachable' },
  { passcodeWanted: true },
  { awaitingVerdict: true },
  { workspaceOpen: false },
];

test('access is open only when nothing stands in the way', () => {
  expect(accessOf(ready)).toEqual({ state: 'open' });
  fc.assert(
    fc.property(
      fc.subarray(obstacles, { minLength: 1 }),
      (some) => accessOf(Object.assign({}, ready, ...some)).state !== 'open',
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('the clock', () => {
  const day = 86_400_000;
  function setUp() {
    const device = { wall: 100 * day, run: 0 };
    const record = { value: null, set: async (value) => void (record.value = value) };
    const start = () => createClock({ now: () => device.wall, elapsed: () => device.run }, record);
    const clock = start();
    clock.correct(500 * day);
    return { device, clock, start };
  }

  test('follows the server, however wrong the device is', () => {
    const { device, clock } = setUp();
    device.wall += day;
    expect([clock.now(), clock.setBack()]).toEqual([501 * day, false]);
  });

  test('remembers across a restart how far it had come', async () => {
    const { device, clock, start } = setUp();
    device.wall += 20 * day;
    await clock.keep();
    device.wall -= 20 * day;
    expect([start().now(), start().setBack()]).toEqual([520 * day, true]);
  });

  test('keeps counting while the wall clock is held still', () => {
    const { device, clock } = setUp();
    device.run += day;
    expect([clock.now(), clock.setBack()]).toEqual([501 * day, true]);
  });

  test('goes on counting after a small correction, and gains nothing by it', async () => {
    const { device, clock, start } = setUp();
    device.wall -= day / 24;
    expect([clock.now(), clock.setBack()]).toEqual([500 * day, false]);
    device.wall += day;
    expect(start().now()).toBe(501 * day);
  });

  test('trusts the device again once its clock is put right, or the server has answered', () => {
    const { device, clock } = setUp();
    device.wall -= day;
    expect(clock.setBack()).toBe(true);
    device.wall += day;
    expect(clock.setBack()).toBe(false);
    device.wall -= day;
    clock.correct(500 * day);
    expect([clock.now(), clock.setBack()]).toEqual([500 * day, false]);
  });
});

test.each([
  [' Files.Example.com/ ', 'https://files.example.com'],
  ['HTTPS://files.example.com:8443/app/home', 'https://files.example.com:8443'],
  ['http://127.0.0.1:4000', 'http://127.0.0.1:4000'],
])('the server address %j is read as %s', (typed, origin) =>
  expect(cleanServerAddress(typed)).toBe(origin),
);

test.each([
  '',
  'http://files.example.com',
  'http://127.0.0.1.example.com',
  'ftp://localhost',
  'two words',
])('the server address %j is refused', (typed) =>
  expect(() => cleanServerAddress(typed)).toThrow(
    expect.objectContaining({ code: 'server_address_invalid' }),
  ),
);

test('a record from a newer release is refused rather than misread', () =>
  expect(() => decodeRecord('{"format":2,"value":{}}')).toThrow(
    expect.objectContaining({ code: 'format_too_new' }),
  ));
