import { hasCode } from '../../../contract/errors';
import { publicCalls } from '../../api/access-calls';
import type { Send } from '../../api/client';
import { coalesced } from '../tasks';
import type { Farewell, Records } from './records';

// The secure store takes small values only.
const mostKept = 8;

/** Tells the backend of sign-outs and confirms wipes, however long the device stays offline. */
export function createFarewells(
  send: Send,
  { farewells, session }: Pick<Records, 'farewells' | 'session'>,
) {
  const others = ({ deviceToken }: Farewell) =>
    (farewells.value ?? []).filter((farewell) => farewell.deviceToken !== deviceToken);

  return {
    add: ({ server, deviceToken }: Farewell) =>
      farewells.set([...others({ server, deviceToken }), { server, deviceToken }].slice(-mostKept)),

    deliver: coalesced(async () => {
      for (const farewell of farewells.value ?? []) {
        try {
          // The reply clears the browser's cookie, which by now may be a newer session's.
          await publicCalls(send, farewell.server).signOut(
            farewell.deviceToken,
            session.value !== null,
          );
        } catch (error) {
          if (!hasCode(error, 'unauthenticated', 'session_ended', 'device_wiped')) continue;
        }
        const left = others(farewell);
        await farewells.set(left.length > 0 ? left : null);
      }
    }),
  };
}
