import assert from 'node:assert/strict';
import { authorizeUrl } from '../../testing';

export const postForm = (app, { email, password }, choice = {}) =>
  app.inject({
    method: 'POST',
    url: authorizeUrl('acme', 'v'),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: String(new URLSearchParams({ email, password, ...choice })),
  });

/** Replaces a temporary password on the sign-in page, and gives the new one. */
export async function choosePassword(app, credentials, newPassword = 'a password of my own') {
  const reply = await postForm(app, credentials, { newPassword, repeated: newPassword });
  assert.equal(reply.statusCode, 303);
  return newPassword;
}
