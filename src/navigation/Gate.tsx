import type { NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Access, Workspace } from '../container/types';
import { Blocked, Elsewhere, Unavailable } from '../screens/gate/Halted';
import { ServerSetup } from '../screens/gate/ServerSetup';
import { SetPasscode } from '../screens/gate/SetPasscode';
import { SignIn } from '../screens/gate/SignIn';
import { Unlock } from '../screens/gate/Unlock';
import { useContainer, useStatus } from '../state/container';
import { WorkspaceProvider } from '../state/WorkspaceProvider';
import { AwayCover } from '../ui/AwayCover';
import { Loading } from '../ui/EmptyList';
import { CrashGuard } from './CrashGuard';
import { OpenApp } from './OpenApp';

function pageFor(access: Access) {
  switch (access.state) {
    case 'starting':
    case 'open':
      return <Loading />;
    case 'elsewhere':
      return <Elsewhere />;
    case 'setup':
      return <ServerSetup asksForServer={access.asksForServer} />;
    case 'signedOut':
      return <SignIn cause={access.cause} />;
    case 'locked':
      return <Unlock attemptsLeft={access.attemptsLeft} />;
    case 'needsPasscode':
      return <SetPasscode />;
    case 'unavailable':
      return <Unavailable code={access.code} />;
    case 'blocked':
      return <Blocked reason={access.reason} />;
  }
}

/** Where the user was, so that unlocking leads back there. It holds ids alone. */
function rememberPlace() {
  let state: NavigationState | undefined;
  return { recall: () => state, note: (next?: NavigationState) => void (state = next) };
}

const serials = new WeakMap<Workspace, number>();
let lastSerial = 0;

/** A key that differs for each opening, even if the lock between two was never rendered. */
function serialOf(workspace: Workspace): number | undefined {
  if (!serials.has(workspace)) serials.set(workspace, ++lastSerial);
  return serials.get(workspace);
}

/** Mounts the screens of the current access state and no others, so nothing leads past a lock. */
export function Gate() {
  const { access } = useStatus();
  const workspace = useContainer().workspace();
  const [place] = useState(rememberPlace);
  useEffect(() => {
    if (access.state === 'signedOut' || access.state === 'blocked') place.note();
  }, [access.state, place]);

  if (access.state === 'open' && workspace) {
    return (
      <CrashGuard key={serialOf(workspace)}>
        <WorkspaceProvider workspace={workspace}>
          <OpenApp resumeAt={place.recall()} onMove={place.note} />
        </WorkspaceProvider>
        <AwayCover />
      </CrashGuard>
    );
  }
  return (
    <View role="main" style={styles.fill}>
      {pageFor(access)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
