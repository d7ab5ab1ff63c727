import { SatchelError, codeOf } from '../../../contract/errors';
import { cleanOrganisationCode } from '../../../contract/names';
import { publicCalls } from '../../api/access-calls';
import { ignoreFailure } from '../tasks';
import type { Gate } from './gate';
import { beginSignIn, cleanServerAddress, codeFrom } from './hosted-sign-in';
import type { Session } from './records';

/** From Server setup to a session, and back. */
export function signInMoves(gate: Gate) {
  const { platform, records, keys, state } = gate;

  function chosen() {
    const { server, organisation, deviceUid } = records.installation.value ?? {};
    if (!server || !organisation || !deviceUid) {
      throw new SatchelError('organisation_not_found', 'No organisation is chosen.');
    }
    return { server, code: organisation.code, deviceUid };
  }

  async function exchange(redirect: string) {
    const pending = records.pendingSignIn.value;
    if (!pending) throw new SatchelError('sign_in_failed', 'No sign-in was begun here.');
    const { server, deviceUid } = chosen();
    const code = codeFrom(redirect, pending);
    await gate.farewells.deliver().catch(ignoreFailure);
    const reply = await publicCalls(gate.send, server).exchangeCode({
      code,
      codeVerifier: pending.verifier,
      redirectUri: platform.signInWindow.redirectUri,
      deviceUid,
      platform: platform.name,
    });

    gate.unlink();
    await gate.shut();
    // Only the same user's device record has the secret, so anyone else starts from nothing.
    const kept = await keys.recover(reply.recoverySecret);
    if (!kept) await gate.wipe(null, { keepCookie: true });
    const released = { key: kept ?? platform.crypto.random(32), refreshProof: reply.refreshProof };
    const session: Session = {
      server,
      deviceToken: reply.deviceToken,
      sessionToken: reply.refreshToken && reply.sessionToken,
      refreshToken: reply.refreshToken,
      ended: false,
      blocked: null,
      reportedAt: null,
    };
    await keys.bind(released, reply.recoverySecret);
    await records.session.set(session);
    await records.pendingSignIn.set(null);
    await records.installation.update({ signOutCause: null });
    await gate.clock.keep();
    state.released = released;
    state.passcodeWanted = pending.forgotPasscode && kept !== null;
    // The verdict of the first check opens the workspace or blocks it.
    state.awaitingVerdict = true;
    state.failure = null;
    return gate.connect(session, reply.sessionToken);
  }

  /** Throws, and also leaves the cause in the status for a page that has only just loaded. */
  async function finishSignIn(redirect: string) {
    const link = await gate.inTurn(() =>
      exchange(redirect).catch((error: unknown) => {
        state.signInError = codeOf(error);
        throw error;
      }),
    );
    await link.check().catch((error: unknown) =>
      gate.inTurn(async () => {
        if (state.awaitingVerdict) state.failure = codeOf(error);
      }),
    );
    link.listen();
    gate.farewells.deliver().catch(ignoreFailure);
  }

  return {
    finishSignIn,

    async chooseOrganisation(typedCode: string, typedServer = '') {
      const code = cleanOrganisationCode(typedCode);
      const server = state.presetServer ?? cleanServerAddress(typedServer);
      const organisation = await publicCalls(gate.send, server).organisation(code);
      await gate.inTurn(async () => {
        if (records.keyring.value) await gate.wipe(null);
        await records.installation.update({ server, organisation, signOutCause: null });
      });
    },

    leaveOrganisation: () =>
      gate.inTurn(async () => {
        state.signInError = null;
        await gate.wipe(null);
        await records.installation.update({ organisation: null });
      }),

    async signIn(language: string) {
      const { server, code } = chosen();
      const forgotPasscode = gate.status().access.state === 'locked';
      state.signInError = null;
      gate.publish();
      // With no network, say so here rather than on the browser's error page.
      await publicCalls(gate.send, server).organisation(code);
      const { url, ...pending } = await beginSignIn(platform, { server, code, language });
      await records.pendingSignIn.set({ ...pending, forgotPasscode });
      const redirect = await platform.signInWindow.open(url);
      if (redirect) await finishSignIn(redirect);
    },

    signOut() {
      void gate.shut();
      return gate.inTurn(() => gate.wipe(null));
    },
  };
}
