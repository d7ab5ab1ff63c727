/**
 * A reporter for `node:test` that prints the file of each failed test, then an empty line.
 * @param {AsyncIterable<import('node:test/reporters').TestEvent>} events
 */
export default async function* (events) {
  for await (const { type, data } of events) if (type === 'test:fail') yield `${data.file}\n`;
  yield '\n';
}
