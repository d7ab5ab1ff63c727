import { hasThumbnail, partsToView, shownPart } from '../parts';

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

test('only phones need page text', () => {
  expect(partsToView('application/pdf', 'web', null)).toEqual([]);
  expect(partsToView('application/pdf', 'ios', null)).toEqual(['text']);
  expect(partsToView(docx, 'android', null)).toEqual(['preview.pdf', 'text']);
});

test('a recording needs its traits, and a rendition only where it does not play', () => {
  const traits = { codecs: ['hevc'] };
  expect(partsToView('video/mp4', 'web', traits)).toEqual(['traits', 'rendition']);
  expect(partsToView('video/mp4', 'ios', traits)).toEqual(['traits']);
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
