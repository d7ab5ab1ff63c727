import iconv from 'iconv-lite';
import { sampleDocx, samplePdf } from '../../../backend/demo/samples';
import { startBackend } from '../../../e2e/support/backend';
import { newMarker } from '../../../e2e/support/plaintext-scan';
import { chapters } from '../../../e2e/viewers/support/pdfs';
import { defaultPolicy } from '../../../contract/protocol';
import { launchApp, launchSignedIn } from '../../../testing/app';
import { phone } from '../../../testing/phone';

const isIos = process.env.EXPO_OS === 'ios';
let backend;
beforeAll(async () => (backend = await startBackend()), 600_000);
afterAll(() => backend.dispose());
beforeEach(() => setPolicy(defaultPolicy));

const setPolicy = (changes) => backend.api('admin').setPolicy(changes);
/** The fakes are loaded afresh with the app. */
const outside = () => require('../../../testing/phone/modules/exits').outside;
let folders = 0;

/** Collects the timers of this length for the test to run. Jest's own would stop the network. */
function holdTimers(heldMs) {
  const held = [];
  globalThis.setTimeout = (run, ms, ...rest) =>
    ms === heldMs ? void held.push(run) : realTimeout(run, ms, ...rest);
  return held;
}
const realTimeout = setTimeout;
afterEach(() => void (globalThis.setTimeout = realTimeout));

/** Signs in, and shows a new folder that holds these files. */
async function browseTo(files) {
  const api = backend.api();
  const folder = await api.createFolder((await api.me()).homeFolderId, `Case ${++folders}`);
  for (const [name, bytes] of Object.entries(files)) await api.upload(folder.id, name, bytes);
  const app = await launchSignedIn(backend);
  await app.open('My files', folder.name);
  const viewer = async () => app.within(await app.screen.findByTestId('viewer'));
  const openMenu = () => app.press('More actions');
  return {
    ...app,
    folder,
    openMenu,
    async fromMenu(action) {
      await openMenu();
      await app.press(action);
    },
    async leave() {
      app.fireEvent.press((await viewer()).getByRole('button', { name: 'Back' }));
      await app.waitFor(() => expect(app.screen.queryByTestId('viewer')).toBeNull());
    },
    until: (read, wanted) => app.waitFor(() => expect(read()).toEqual(wanted)),
    nativePdf: () => app.screen.findByTestId('native-pdf'),
  };
}

test('acceptance check 3: a PDF is rendered, with contents, find, page jump and last page', async () => {
  const app = await browseTo({
    'Manual.pdf': await chapters(30, 'Wear a helmet.', { 12: 'A rare crane.', 20: 'CRANE two.' }),
  });
  await app.open('Manual.pdf');
  await app.sees('1 / 30');

  await app.fromMenu('Contents');
  await app.press('Chapter 7');
  await app.sees('7 / 30');

  await app.press('Find in document');
  app.fireEvent.changeText(await app.screen.findByPlaceholderText('Find in document'), 'crane');
  await app.sees('12 / 30');
  await app.sees(/A rare crane\./);
  await app.press('Next match');
  await app.sees('20 / 30');
  await app.sees('2 / 2');
  await app.press('Close');

  await app.fromMenu('Go to page');
  await app.type('Page', '25');
  await app.press('Go');
  await app.sees('25 / 30');
  await app.leave();
  await app.open('Manual.pdf');
  await app.sees('25 / 30');
  const view = await app.nativePdf();
  await app.until(() => view.props.askedPage, 25);

  await new Promise(setImmediate);
  app.fireEvent(view, 'change', { nativeEvent: { message: 'pageChanged|27|30' } });
  await app.sees('27 / 30');
  app.fireEvent(view, 'layout', { nativeEvent: { layout: { width: 844, height: 390 } } });
  expect(app.screen.queryByText('25 / 30')).toBeNull();
  expect(view.props.page).toBe(1);
});

test('the plain copy of a PDF lasts only while it is on screen', async () => {
  const app = await browseTo({ 'Manual.pdf': await chapters(3, 'Wear a helmet.') });
  const copies = () => phone.handedOverFiles().length;
  await app.open('Manual.pdf');
  await app.sees('1 / 3');
  expect(copies()).toBe(1);
  phone.toBackground();
  await app.until(copies, 0);
  phone.toForeground();
  await app.nativePdf();
  expect(copies()).toBe(1);

  await launchApp();
  await app.until(copies, 0);
});

test('passwords are asked for, and damaged and empty files name their cause', async () => {
  const app = await browseTo({
    'Pay.pdf': await samplePdf('Pay', [{ heading: 'Pay', paragraphs: [] }], { password: 'sesame' }),
    'Cut.pdf': (await chapters(3, 'Cut')).subarray(0, 400),
    'Empty.docx': '',
  });
  await app.open('Pay.pdf');
  await app.type('File password', 'barley');
  await app.press('Open');
  await app.sees('Wrong password.');
  await app.type('File password', 'sesame');
  await app.press('Open');
  await app.sees('1 / 1');
  await app.leave();
  await app.open('Cut.pdf');
  await app.sees(/This file is damaged/);
  await app.leave();
  await app.open('Empty.docx');
  await app.sees('This file is empty.');
  expect(phone.handedOverFiles()).toEqual([]);
});

test('every kind opens offline, and leaves no plaintext behind', async () => {
  const marker = newMarker();
  const sections = [{ heading: 'Secret', paragraphs: [marker] }];
  const files = {
    pdf: [Buffer.concat([await samplePdf('Secret', sections), Buffer.from(marker)]), /1 \/ 1$/],
    docx: [await sampleDocx('Secret', sections), /1 \/ 1$/],
    txt: [iconv.encode(`Grüße ${marker}`, 'UTF-16LE', { addBOM: true }), `Grüße ${marker}`],
    csv: [iconv.encode(`Teil;Preis\r\n${marker};12,50 €`, 'Windows-1252'), '12,50 €'],
    bin: [Buffer.from(`\x01\x02\0\0${marker}`), 'There is no preview for this type of file.'],
  };
  const app = await browseTo(
    Object.fromEntries(
      Object.entries(files).map(([type, [bytes]]) => [`${marker}.${type}`, bytes]),
    ),
  );
  await app.press('Back');
  await app.keepOffline(app.folder.name);
  phone.setAirplaneMode(true);
  await app.open(app.folder.name);
  for (const [type, [, sign]] of Object.entries(files)) {
    await app.open(`${marker}.${type}`);
    await app.sees(sign);
    await app.sees(/^Offline copy/);
    if (type === 'docx') {
      await app.press('Find in document');
      app.fireEvent.changeText(await app.screen.findByPlaceholderText('Find in document'), marker);
      await app.sees(new RegExp(`Secret ${marker}`));
      await app.press('Close');
    }
    await app.leave();
  }
  await app.until(phone.handedOverFiles, []);
  expect(phone.findInStorage(marker)).toEqual([]);
});

test('acceptance check 10: print and open in work when allowed, and go with allowOpenIn', async () => {
  await setPolicy({ allowOpenIn: true, allowPrint: true });
  const manual = await chapters(2, 'Wear a helmet.');
  const app = await browseTo({ 'Größe (2).pdf': manual, 'Notes.txt': 'a <b> & c' });
  const panel = async (kind) => {
    await app.until(() => outside().panel?.kind, kind);
    return outside().panel;
  };

  await app.open('Notes.txt');
  await app.sees('a <b> & c');
  await app.fromMenu('Print');
  expect(String((await panel('print')).read())).toContain('a &lt;b> &amp; c');
  outside().panel.close();
  await app.leave();

  await app.open('Größe (2).pdf');
  await app.sees('1 / 2');
  for (const [action, kind] of [
    ['Print', 'print'],
    ['Open in another app', 'share'],
  ]) {
    await app.fromMenu(action);
    const { read, close, name } = await panel(kind);
    expect(read().equals(manual)).toBe(true);
    expect(name).toBe(kind === 'share' ? 'Größe (2).pdf' : 'document.pdf');
    const lateReleases = holdTimers(5 * 60_000);
    close();
    await app.nativePdf();
    if (kind === 'share' && !isIos) {
      await app.until(() => lateReleases.length, 1);
      expect(read().equals(manual)).toBe(true);
      lateReleases[0]();
    }
    await app.until(() => phone.handedOverFiles().length, 1);
  }
  expect(app.screen.queryByText(/Something went wrong/)).toBeNull();

  await app.openMenu();
  await app.sees('Print');
  await setPolicy({ allowOpenIn: false });
  await app.losesSightOf('Open in another app');
  expect(app.screen.queryByText('Print')).toBeNull();
  await app.sees('Go to page');
});

test("allowCopy turned off applies on the member's next resume", async () => {
  await setPolicy({ allowCopy: true });
  const app = await browseTo({
    'Notes.txt': 'Wear boots.',
    'Manual.pdf': await chapters(2, 'Wear a helmet.'),
  });
  await app.open('Manual.pdf');
  await app.sees('1 / 2');
  await app.fromMenu('Copy the text of this page');
  await app.until(() => outside().clipboard, expect.stringContaining('Wear a helmet.'));
  await app.leave();
  await app.open('Notes.txt');
  const selectable = () => app.screen.getByText('Wear boots.').props.selectable;
  await app.until(selectable, true);

  phone.toBackground();
  phone.setAirplaneMode(true);
  await setPolicy({ allowCopy: false });
  phone.setAirplaneMode(false);
  phone.toForeground();
  await app.until(selectable, false);
  await app.leave();

  await app.open('Manual.pdf');
  await app.sees('1 / 2');
  const selectedIn = await app.nativePdf();
  app.fireEvent(selectedIn, 'change', { nativeEvent: { message: 'textSelected|helmet' } });
  await app.until(() => app.screen.getByTestId('native-pdf') === selectedIn, false);
  await app.openMenu();
  await app.sees('Go to page');
  expect(app.screen.queryByText('Copy the text of this page')).toBeNull();
});

test('screenshots are blocked while a file is open, as long as the policy says so', async () => {
  const app = await browseTo({ 'Notes.txt': 'Wear boots.' });
  const blocked = () => phone.screenCaptureBlocked;
  await app.open('Notes.txt');
  await app.sees('Wear boots.');
  expect(blocked()).toBe(true);
  await setPolicy({ allowScreenshot: true });
  await app.until(blocked, false);
  await setPolicy({ allowScreenshot: false });
  await app.until(blocked, true);
  await app.leave();
  await app.until(blocked, false);
});

test('a page and its dialog are covered while the app is away, and keep what was typed', async () => {
  const app = await browseTo({ 'Manual.pdf': await chapters(3, 'Wear a helmet.') });
  const covers = () =>
    app.screen.queryAllByTestId('away-cover', { includeHiddenElements: true }).length;
  await app.open('Manual.pdf');
  await app.sees('1 / 3');
  await app.fromMenu('Go to page');
  await app.type('Page', '2');
  expect(covers()).toBe(0);
  phone.toBackground();
  await app.until(covers, 2);
  phone.toForeground();
  await app.until(covers, 0);
  expect(app.screen.getByLabelText('Page').props.value).toBe('2');
});

test('a PDF with a password can be opened in another app, but not printed', async () => {
  await setPolicy({ allowOpenIn: true, allowPrint: true });
  const app = await browseTo({
    'Pay.pdf': await samplePdf('Pay', [{ heading: 'Pay', paragraphs: [] }], { password: 'sesame' }),
  });
  await app.open('Pay.pdf');
  await app.type('File password', 'sesame');
  await app.press('Open');
  await app.sees('1 / 1');
  await app.openMenu();
  await app.sees('Open in another app');
  expect(app.screen.queryByText('Print')).toBeNull();
});
