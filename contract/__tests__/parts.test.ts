import { hasPictureTrack, hasThumbnail, partsToView, shownPart } from '../parts';
import { bytesPerMb } from '../protocol';

const docx = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const platforms = ['web', 'ios', 'android'] as const;

test.each([
  ['application/pdf', null, 'content content content'],
  ['text/csv', null, 'content content content'],
  [docx, null, 'preview.pdf preview.pdf preview.pdf'],
  ['image/jpeg', null, 'content content content'],
  ['image/heic', null, 'rendition content rendition'],
  ['image/svg+xml', null, 'content rendition rendition'],
  ['image/tiff', { pages: 1 }, 'rendition rendition rendition'],
  ['image/tiff', { pages: 2 }, 'preview.pdf preview.pdf preview.pdf'],
  ['video/mp4', { codecs: ['h264', 'aac'] }, 'content content content'],
  ['video/mp4', { codecs: ['h264', 'ac3'] }, 'rendition content rendition'],
  ['video/mp4', { codecs: ['h264/yuv422p10le'] }, 'rendition rendition rendition'],
  ['video/quicktime', { codecs: ['hevc', 'aac'] }, 'rendition content content'],
  ['video/webm', { codecs: ['vp9', 'opus'] }, 'content rendition content'],
  ['video/x-msvideo', { codecs: ['h264'] }, 'rendition rendition rendition'],
  ['audio/wav', { codecs: ['adpcm_ms'] }, 'rendition rendition rendition'],
  // A server without ffmpeg knows no codecs, so the type alone decides.
  ['video/mp4', null, 'content content content'],
  ['audio/x-ms-wma', null, 'rendition rendition rendition'],
])('%s with %j shows as %s on web, iOS and Android', (mimeType, traits, expected) => {
  expect(platforms.map((platform) => shownPart(mimeType, platform, traits)).join(' ')).toBe(
    expected,
  );
});

const file = (mimeType, sizeBytes = 1000) => ({ mimeType, sizeBytes });

test('a picture over 32 MB needs its rendition on every platform', () => {
  for (const platform of platforms) {
    expect(partsToView(file('image/jpeg', 32 * bytesPerMb), platform, null)).toEqual([]);
    for (const type of ['image/jpeg', 'image/heic']) {
      expect(partsToView(file(type, 32 * bytesPerMb + 1), platform, null)).toEqual(['rendition']);
    }
    expect(partsToView(file('text/plain', 99 * bytesPerMb), platform, null)).toEqual([]);
  }
});

test('only phones need page text', () => {
  expect(partsToView(file('application/pdf'), 'web', null)).toEqual([]);
  expect(partsToView(file('application/pdf'), 'ios', null)).toEqual(['text']);
  expect(partsToView(file(docx), 'android', null)).toEqual(['preview.pdf', 'text']);
});

test('a recording needs its traits, and a rendition only where it does not play', () => {
  const traits = { codecs: ['hevc'] };
  expect(partsToView(file('video/mp4'), 'web', traits)).toEqual(['traits', 'rendition']);
  expect(partsToView(file('video/mp4'), 'ios', traits)).toEqual(['traits']);
});

test('pictures, videos and paged files have thumbnails', () => {
  const types = [
    'image/png',
    'video/mp4',
    'application/pdf',
    docx,
    'audio/mpeg',
    'application/zip',
  ];
  expect(types.map(hasThumbnail)).toEqual([true, true, true, true, false, false]);
});

test('a lone track is told apart as picture or sound', () => {
  const codecs = ['h264', 'hevc/yuv420p10le', 'vp8', 'vp9', 'aac', 'opus'];
  expect(codecs.filter((codec) => !hasPictureTrack({ codecs: [codec] }))).toEqual(['aac', 'opus']);
});
