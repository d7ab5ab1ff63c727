import fc from 'fast-check';
import { fromColumns, toColumns } from '../catalog/columns';

test('rows come back from their stored columns as they were', () => {
  const row = fc.record(
    {
      name: fc.string(),
      version: fc.constantFrom(1, 2),
      tags: fc.array(fc.constant('draft'), { maxLength: 1 }),
      owner: fc.constantFrom(null, 'a'),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(row, { maxLength: 4 }), (rows) => {
      expect(fromColumns(JSON.parse(JSON.stringify(toColumns(rows))))).toEqual(rows);
    }),
    { seed: 1 },
  );
});

test('a field that is alike in all rows is stored once', () => {
  expect(toColumns([1, 2].map((id) => ({ id, tags: [] })))).toEqual({
    count: 2,
    alike: { tags: [] },
    differing: { id: [1, 2] },
  });
});
