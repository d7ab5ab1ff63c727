import { SatchelError } from '../../../contract/errors';
import type { Refreshed } from '../../../contract/sign-in';
import type { DeviceCalls } from '../../api/access-calls';
import type { Bearer } from '../../api/client';
import { ignoreFailure } from '../tasks';
import type { Session, StoredRecord } from './records';

export interface Tokens extends Bearer {
  refresh(proof: string): Promise<Refreshed>;
  /** On lock: without the proof, no new session token can be had. */
  forget(): void;
}

/** The session's bearer token, with one refresh at a time. */
export function createTokens(
  calls: Pick<DeviceCalls, 'refresh'>,
  session: StoredRecord<Session>,
  proof: () => string | undefined,
  first: string | null,
): Tokens {
  let sessionToken = first;
  let locks = 0;
  let refreshing: Promise<Refreshed> | null = null;

  async function renew(refreshProof: string) {
    const locksBefore = locks;
    const reply = await calls.refresh({
      refreshToken: session.value?.refreshToken ?? null,
      refreshProof,
    });
    sessionToken = locks === locksBefore ? reply.sessionToken : null;
    if (reply.refreshToken) {
      // If this write is lost, the backend takes the last token again as after a lost reply.
      await session.update({ sessionToken, refreshToken: reply.refreshToken }).catch(ignoreFailure);
    }
    return reply;
  }

  const refresh = (refreshProof: string) =>
    (refreshing ??= renew(refreshProof).finally(() => (refreshing = null)));

  return {
    refresh,
    async token() {
      const refreshProof = proof();
      if (!refreshProof) throw new SatchelError('container_closed', 'The container is locked.');
      return sessionToken ?? (await refresh(refreshProof)).sessionToken;
    },
    reject(token) {
      if (token === sessionToken) sessionToken = null;
    },
    forget() {
      locks++;
      sessionToken = null;
      if (session.value?.sessionToken) session.update({ sessionToken: null }).catch(ignoreFailure);
    },
  };
}
