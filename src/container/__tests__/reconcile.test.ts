import { differences } from '../offline/reconcile';

const versionOf = (version) => ({ id: 'file', version, currentVersionId: `v${version}` });
const needs = {
  catalog: { head: () => ({ confirmedAt: 0 }) },
  freshness: { confirmedAt: () => 0 },
  now: () => 0,
};

test.each([
  [1, 0],
  [2, 0],
  [3, 1],
])('an index that lists version %i marks %i copies of version 2 as replaced', (listed, marked) => {
  const copies = new Map([['file', { file: versionOf(2), refusals: [], superseded: false }]]);
  const wanted = new Map([['file', versionOf(listed)]]);
  const { superseded } = differences(needs, { copies, incoming: new Map() }, wanted, () => true);
  expect(superseded).toHaveLength(marked);
});
