// The whole app on the fake phone, driven as a user would. Use with `e2e/support/backend`.
import type * as Library from '@testing-library/react-native';
import type { Backend } from '../../e2e/support/backend';
import type { Role } from '../../e2e/support/organisation';
import type { Launched } from '../../src/state/launch';
import { phone } from '../phone';

// Nothing is laid out under Jest, so every list is told that it has room for about 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1400),
    measureFirstChildLayout: box(1400),
    measureItemLayout: box(70),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

export const phonePasscode = '246810';

type Name = string | RegExp;
type Queries = ReturnType<typeof Library.within>;
type Element = ReturnType<Queries['getByRole']>;

/** Matches the label of a file's or folder's row. */
export const rowOf = (name: string, ending = '') =>
  new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}, .*${ending}`);

let endRunning: (() => Promise<void>) | undefined;

/** Ends the app with no chance to tidy up. Storage stays, and `launchApp` starts it again. */
export async function killApp(): Promise<void> {
  const end = endRunning;
  endRunning = undefined;
  phone.kill();
  await end?.();
}

afterEach(killApp);

/** A cold start. Modules load afresh, so use the `screen` and `fireEvent` that this gives. */
export async function launchApp({ width = 390, height = 844 } = {}) {
  await killApp();
  const native = require('react-native') as typeof import('react-native');
  const size = { width, height, scale: 2, fontScale: 1 };
  native.Dimensions.set({ window: size, screen: size });
  const library = require('@testing-library/react-native/pure') as typeof Library;
  const { createElement } = require('react') as typeof import('react');
  const launched: Launched = require('../../src/state/launch').launch();
  library.configure({ asyncUtilTimeout: 120_000 });
  const screen = library.render(createElement(require('../../app/Root').Root, launched));
  // The container's events arrive on their own time, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  endRunning = async () => {
    screen.unmount();
    // Stops its timers. After the kill it can reach no storage.
    void launched.observed.container.stop().catch(() => {});
  };

  const { fireEvent, waitFor, within } = library;
  /** The last of several is the one on top, as in a dialog. */
  const control = async (name: Name, role = 'button') =>
    (await screen.findAllByRole(role, { name })).at(-1) as Element;

  /**
   * Acts as soon as a finger could: the element is in the sheet or dialog on top, if there is one,
   * and is neither disabled nor busy. An event for any other element would be dropped in silence.
   */
  async function reach(find: (top: Queries) => Element[], act: (element: Element) => void) {
    const { Layer } = require('../../src/ui/Layer');
    const failures = await waitFor(() => {
      const top = screen.UNSAFE_queryAllByType(Layer).at(-1) ?? screen.UNSAFE_root;
      const last = find(within(top)).at(-1) as Element;
      const { disabled, busy } = last.props.accessibilityState ?? {};
      if (disabled || busy || last.props.editable === false) throw new Error('It takes no input.');
      // In the same tick, so that nothing is drawn in between. What it throws is not tried again.
      try {
        act(last);
        return [];
      } catch (failure) {
        return [failure];
      }
    });
    if (failures.length > 0) throw failures[0];
  }
  const touch =
    (event: string) =>
    (name: Name, role = 'button') =>
      reach(
        (top) => top.getAllByRole(role, { name }),
        (element) => fireEvent(element, event),
      );

  const app = {
    screen,
    fireEvent,
    waitFor,
    within,
    container: launched.observed.container,
    control,
    press: touch('press'),
    longPress: touch('longPress'),
    type: (label: Name, text: string) =>
      reach(
        (top) => [top.getByLabelText(label)],
        (field) => fireEvent.changeText(field, text),
      ),
    sees: (text: Name) => screen.findAllByText(text),
    losesSightOf: (text: Name) =>
      waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0)),

    /** Opens folders, and perhaps a file at the end, by their names. */
    async open(...names: string[]) {
      for (const name of names) await app.press(rowOf(name));
    },

    async choose(name: string, action: string) {
      await app.press(`Actions for ${name}`);
      await app.press(action);
    },

    async keepOffline(name: string) {
      await app.choose(name, 'Make available offline');
      await control(rowOf(name, 'Available offline$'));
    },

    async setPasscode(passcode = phonePasscode) {
      await app.type('New passcode', passcode);
      await app.type('Repeat passcode', passcode);
      await app.press('Set passcode');
    },

    async unlock(passcode = phonePasscode) {
      await app.type('Passcode', passcode);
      await app.press('Unlock');
    },

    /** From a fresh install to Home, setting `phonePasscode` if the policy demands a passcode. */
    async signIn(backend: Backend, role: Role = 'member') {
      phone.credentials = backend.accounts[role];
      await app.type('Server address', backend.origin);
      await app.type('Organisation code', backend.organisation);
      await app.press('Continue');
      await app.press('Sign in');
      await app.sees(/^(Home|Set a passcode)$/);
      if (screen.queryByText('Set a passcode')) await app.setPasscode();
      await control(rowOf('My files'));
    },
  };
  return app;
}

export type App = Awaited<ReturnType<typeof launchApp>>;

/** A fresh install, signed in and on Home. */
export async function launchSignedIn(backend: Backend, role?: Role): Promise<App> {
  const app = await launchApp();
  await app.signIn(backend, role);
  return app;
}
