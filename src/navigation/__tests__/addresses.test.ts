import { addressOf, stateOf } from '../addresses';

const folder = '0b9f6f0e-6a54-4a0c-9d53-2f4f5f3f1a11';
const file = '7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f';

test.each([
  '/app/',
  `/app/folders/${folder}`,
  `/app/folders/${folder}/files/${file}`,
  `/app/files/${file}`,
  '/app/admin',
  '/app/admin/users',
  '/app/settings',
  '/app/settings/deleted',
])('%s leads to a place with the same address', (address) => {
  expect(addressOf(stateOf(address))).toBe(address);
  expect(addressOf(stateOf(`${address}?q=report#top`))).toBe(address);
});

test.each(['/', '/app', '/app/signed-in', '/app/folders/..%2Fme', '/app/folders/%'])(
  '%s leads Home',
  (address) => expect(addressOf(stateOf(address))).toBe('/app/'),
);
