import { SatchelError } from '../../../contract/errors';
import { bytesPerMb } from '../../../contract/protocol';
import { standInFor } from '../shown-part';

const photo = (sizeBytes, part) => standInFor({ mimeType: 'image/jpeg', sizeBytes, part });

test('a picture over 32 MB is shown by its rendition', async () => {
  const made = async (part) => part;
  expect(await photo(32 * bytesPerMb, made)).toBeNull();
  expect(await photo(32 * bytesPerMb + 1, made)).toBe('rendition');
});

test('with no rendition, the original stands in only up to 64 MB', async () => {
  const cause = new SatchelError('not_available_offline');
  const missing = () => Promise.reject(cause);
  expect(await photo(64 * bytesPerMb, missing)).toBeNull();
  await expect(photo(64 * bytesPerMb + 1, missing)).rejects.toBe(cause);
});
