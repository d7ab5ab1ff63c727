// The sign-in window: the user fills in the real hosted page with `phone.credentials`.
import { hardware, nativeCall } from '../hardware';

export const openAuthSessionAsync = nativeCall(async (url: string, redirectUri: string) => {
  if (!hardware.credentials || hardware.network === 'NONE') return { type: 'cancel' };
  const { email, password } = hardware.credentials;
  const reply = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ email, password }).toString(),
    redirect: 'manual',
  });
  const location = reply.headers.get('location');
  return location?.startsWith(redirectUri)
    ? { type: 'success', url: location }
    : { type: 'cancel' };
});
