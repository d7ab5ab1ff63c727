import { SatchelError } from '../../../contract/errors';
import { bytesPerMb } from '../../../contract/protocol';
import { shownPartOf, standInFor } from '../shown-part';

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

test('a recording that the server could not inspect is tried as it is', async () => {
  const refused = (mimeType, code) =>
    shownPartOf({ mimeType, depth: 0, part: () => Promise.reject(new SatchelError(code)) });
  for (const code of ['preview_too_heavy', 'preview_failed', 'preview_tool_missing'])
    expect(await refused('video/mp4', code)).toBe('content');
  await expect(refused('video/mp4', 'file_damaged')).rejects.toThrow('file_damaged');
  // Its rendition would show the first of its pages as if it were the only one.
  await expect(refused('image/tiff', 'preview_failed')).rejects.toThrow('preview_failed');
});
