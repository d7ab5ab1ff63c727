import fc from 'fast-check';
import { allowedActions, highest, mayMove } from '../actions';
import { cleanName, cleanOrganisationCode, duplicateKey, withSuffix } from '../names';
import { defaultPolicy } from '../protocol';
import { searchKey, sortKey } from '../text-keys';

const fails = (code) => expect.objectContaining({ code });

describe('names', () => {
  test('are trimmed and composed', () =>
    expect(cleanName('  Cafe\u0301 100% #1+.pdf\n')).toBe('Café 100% #1+.pdf'));
  test('count characters, not code units', () =>
    expect(cleanName('🧰'.repeat(255))).toHaveLength(510));
  test.each([
    ['   ', 'name_empty'],
    ['x'.repeat(256), 'name_too_long'],
    ['..', 'name_reserved'],
    ...[...'/\\:*?"<>|\t\0'].map((character) => [`a${character}b`, 'name_forbidden_character']),
  ])('%j is refused as %s', (name, code) => expect(() => cleanName(name)).toThrow(fails(code)));

  test('are duplicates whatever their case or form', () =>
    expect(duplicateKey('CAFE\u0301.PDF')).toBe(duplicateKey('café.pdf')));
  test.each([
    ['Οδός.pdf', 'ΟΔΌΣ.pdf'],
    ['izmir.txt', 'İzmir.txt'],
  ])('%s is a duplicate of %s', (one, other) =>
    expect(duplicateKey(one)).toBe(duplicateKey(other)),
  );
  test.each([
    ['report.pdf', 2, 'file', 'report (2).pdf'],
    ['report.pdf', 'conflict', 'file', 'report (conflict).pdf'],
    ['.profile', 2, 'file', '.profile (2)'],
    ['Rev 1.2', 2, 'folder', 'Rev 1.2 (2)'],
    [`${'x'.repeat(251)}.pdf`, 2, 'file', `${'x'.repeat(247)} (2).pdf`],
  ])('%s takes the suffix %s', (name, suffix, kind, expected) =>
    expect(withSuffix(name, suffix, kind)).toBe(expected),
  );

  test('of organisations ignore case and spaces', () =>
    expect(cleanOrganisationCode(' DeMo ')).toBe('demo'));
  test.each(['ab', 'x'.repeat(33)])('of organisations cannot be %s', (code) =>
    expect(() => cleanOrganisationCode(code)).toThrow(fails('organisation_code_invalid')),
  );
});

describe('text keys', () => {
  test.each([
    ['Größe', 'GROSSE'],
    ['Cafe\u0301', 'cafe'],
    ['İZMİR', 'izmir'],
    ['Łódź', 'lodz'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['ｶﾞｲﾄﾞ', 'ガイド'],
    ['مُحَمَّد', 'محمد'],
  ])('%s matches %s', (name, query) => expect(searchKey(name)).toBe(searchKey(query)));
  test('keep kana voicing', () => expect(searchKey('が')).not.toBe(searchKey('か')));

  test('sort naturally', () => {
    const names = ['2 a', '10 a', 'a 0', 'Ä 1', 'a 02', 'A 10', 'b'];
    expect([...names].reverse().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))).toEqual(names);
  });
  test('take Arabic and Persian digits for numbers', () =>
    expect(['٢', '١٠', '۱۹'].map(sortKey)).toEqual(['2', '10', '19'].map(sortKey)));
  test('sort alike as UTF-16 and as UTF-8', () => {
    const key = fc
      .string({
        unit: fc.constantFrom('a', '7', 'é', '表', '\ue123', '\ufffd', '🧰', '\ufe0f'),
        maxLength: 3,
      })
      .map(sortKey);
    fc.assert(
      fc.property(key, key, (a, b) => a < b === Buffer.compare(Buffer.from(a), Buffer.from(b)) < 0),
      { seed: 3, numRuns: 1000 },
    );
  });
});

describe('actions', () => {
  const liberal = { ...defaultPolicy, allowOpenIn: true, allowPrint: true };
  const now = Date.parse('2030-01-02T00:00:00Z');
  const share = (terms) => ({
    grant: null,
    shares: [{ permission: 'view', allowDownload: true, expiresAt: null, ...terms }],
  });
  const allowed = (holding, policy = liberal) =>
    Object.entries(allowedActions(holding, policy, now)).flatMap(([action, on]) =>
      on ? [action] : [],
    );

  test('a viewer may take a copy but change nothing', () =>
    expect(allowed({ grant: 'view' })).toEqual(['view', 'offline', 'openIn', 'print']));
  test('a share without download is for viewing alone', () =>
    expect(allowed(share({ allowDownload: false }))).toEqual(['view']));
  test('a share to edit is never passed on', () =>
    expect(allowed(share({ permission: 'edit', allowDownload: false }))).toEqual(['view', 'edit']));
  test('a share ends at its expiry', () =>
    expect(allowed(share({ expiresAt: '2030-01-02T00:00:00Z' }))).toEqual([]));
  test('printing needs open-in too', () =>
    expect(allowed({ grant: 'view' }, { ...liberal, allowOpenIn: false })).toEqual([
      'view',
      'offline',
    ]));
  test('the highest grant wins', () =>
    expect(highest(['view', null, 'owner', 'edit'])).toBe('owner'));
  test('a move that changes who has access needs the owner', () =>
    expect([
      mayMove('edit', 'edit', false),
      mayMove('edit', 'edit', true),
      mayMove('owner', 'edit', true),
      mayMove('owner', 'view', false),
    ]).toEqual([true, false, true, false]));
});
