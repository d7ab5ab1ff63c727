import { sampleDocx, samplePdf } from '../../../../backend/demo/samples';
import { histories, teamFile } from '../../../../e2e/editing/support';
import { startBackend } from '../../../../e2e/support/backend';
import { launchSignedIn } from '../../../../testing/app';
import { phone } from '../../../../testing/phone';

let backend;

beforeEach(async () => void (backend = await startBackend()), 600_000);
afterEach(() => backend.dispose());

async function viewing(name, first, ...later) {
  const file = await teamFile(backend, name, first, ...later);
  const app = await launchSignedIn(backend);
  await app.open('My files', 'Team', name);
  return { app, file };
}

test('acceptance check 9: the second to save version 3 is offered keep both or overwrite', async () => {
  const { app, file } = await viewing('Plan.txt', 'one', 'two', 'three');
  await app.press('Edit');
  await app.sees(/^Version 3/);
  await app.type('Text', 'mine');
  const [colleague, session] = [backend.api('editor'), `/files/${file.id}/edits/${file.id}`];
  await colleague.call('PUT', session, {});
  await colleague.call('POST', `${session}/save`, { sequence: 1, texts: { text: 'theirs' } });

  await app.press('Save');
  await app.control('Overwrite');
  await app.press('Keep both');
  await app.sees('Saved as Plan (conflict).txt');
  await app.sees('mine');
  expect(await histories(colleague, file.folderId)).toEqual({
    'Plan.txt': ['theirs', 'three', 'two', 'one'],
    'Plan (conflict).txt': ['mine'],
  });
});

test('typed text is guarded, and outlasts a failed save and an auto-lock', async () => {
  const { app, file } = await viewing('Guide.docx', sampleDocx('Lifting'));
  await app.press('Edit');
  await app.type('Paragraph 1', 'Zebracrossing');
  const field = app.screen.getByLabelText('Paragraph 1');
  expect([field.props.contextMenuHidden, phone.screenCaptureBlocked]).toEqual([true, true]);

  phone.setAirplaneMode(true);
  await app.press('Save');
  await app.sees(/^Cannot reach the server/);
  await app.waitFor(async () => expect(await app.container.countUnsentUploads()).toBe(1));
  phone.toBackground();
  phone.passTime(60 * 60_000);
  phone.setAirplaneMode(false);
  phone.toForeground();
  await app.sees('Unlock Satchel');
  expect(phone.findInStorage('Zebracrossing')).toEqual([]);

  await app.unlock();
  await app.sees('You have unsaved changes to this file.');
  await app.press('Continue');
  await app.screen.findByDisplayValue('Zebracrossing');
  await app.press('Save');
  await app.sees('Saved as version 2');
  const { bytes } = await backend.api().send('GET', `/files/${file.id}/content`);
  const parts = require('fflate').unzipSync(new Uint8Array(bytes));
  expect(String(Buffer.from(parts['word/document.xml']))).toContain('>Zebracrossing<');
});

test('a finger draws on a PDF, and the marks become a new version', async () => {
  const pdf = await samplePdf('Site', [{ heading: 'Map', paragraphs: [] }]);
  const { app, file } = await viewing('Site.pdf', pdf);
  await app.press('Edit');
  async function draw(tool, ...xs) {
    await app.press(tool);
    const { props } = await app.screen.findByTestId('annotation-page');
    expect(props.onStartShouldSetResponder()).toBe(true);
    const touch = (phase, x) =>
      app.fireEvent(app.screen.getByTestId('annotation-page'), phase, {
        nativeEvent: { pageX: x + 10, pageY: 300, locationX: x, locationY: 200 },
      });
    xs.forEach((x, index) => touch(index ? 'responderMove' : 'responderGrant', x));
    touch('responderRelease', xs.at(-1));
  }
  await draw('Pen', 39, 195);
  await draw('Highlight', 39, 195);
  await draw('Note', 300);
  await app.type('Text of the note', 'Check this');
  await app.press('Save');
  await app.sees('Saved as version 2');

  const { PDFDocument } = require('@cantoo/pdf-lib');
  const { bytes } = await backend.api().send('GET', `/files/${file.id}/content`);
  const saved = await PDFDocument.load(new Uint8Array(bytes));
  const annotations = saved.getPage(0).node.Annots().asArray();
  const written = annotations.map((ref) => String(saved.context.lookup(ref))).join();
  expect(written).toMatch(/\/InkList \[ \[ 59\.52\d* [\d.]+ 297\.6[^]*\/Highlight[^]*\/Text/);
});

test('an earlier version is viewed and restored, and a late replacement asks', async () => {
  const { app, file } = await viewing('Plan.txt', 'first draft', 'second draft');
  await app.press('Versions');
  await app.press(/^Version 1/);
  await app.sees('first draft');
  await app.sees('This is version 1. There is a newer one.');
  expect(app.screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await app.press('Versions');
  await app.press('Restore version 1');
  await app.sees('Restored version 1');

  await app.control('Edit');
  await app.press('Versions');
  await app.sees(/^Version 3/);
  phone.setAirplaneMode(true);
  phone.filesToPick = [{ name: 'Other.txt', content: 'mine' }];
  await app.press('Upload a new version');
  await app.control('Discard upload of Plan.txt');
  await backend.api('editor').uploadVersion({ id: file.id, version: 3 }, 'theirs');
  phone.setAirplaneMode(false);
  await app.press('Overwrite');
  await app.sees(/^Version 5/);
  expect(await histories(backend.api(), file.folderId)).toEqual({
    'Plan.txt': ['mine', 'theirs', 'first draft', 'second draft', 'first draft'],
  });
});
