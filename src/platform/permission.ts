import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { reportCrash } from './crash-reports';
import type { WhileAway } from './viewfinder-types';

interface Permission {
  read(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

export const cameraPermission: Permission = {
  read: Camera.getCameraPermissionsAsync,
  request: Camera.requestCameraPermissionsAsync,
};

export const microphonePermission: Permission = {
  read: Camera.getMicrophonePermissionsAsync,
  request: Camera.requestMicrophonePermissionsAsync,
};

/** Asks only for what is not yet settled. Undefined until there is an answer. */
export function usePermission(
  permission: Permission | false,
  whileAway: WhileAway = (prompt) => prompt(),
): boolean | undefined {
  const [granted, setGranted] = useState<boolean>();
  const ask = useEffectEvent(({ request }: Permission) => whileAway(request));
  useEffect(() => {
    if (!permission) return;
    const note = (answer: PermissionResponse) => setGranted(answer.granted);
    permission
      .read()
      .then((held) => (held.granted || !held.canAskAgain ? held : ask(permission)))
      .then(note, reportCrash);
    // The user may come back from the system's settings with a new answer.
    const presence = AppState.addEventListener('change', (state) => {
      if (state === 'active') permission.read().then(note, reportCrash);
    });
    return () => presence.remove();
  }, [permission]);
  return permission ? granted : undefined;
}
