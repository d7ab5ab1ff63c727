import { measureFirstLoad } from '../support/first-load';
import { expect, test } from '../support/fixtures';

test('a first visit loads under 600 KB', async ({ backend }) => {
  const { firstScreen } = await measureFirstLoad(backend);

  expect(firstScreen).toBeGreaterThan(100_000);
  // Metro loads at once any module that two lazy chunks share: look at the size of __common.js.
  expect(firstScreen).toBeLessThan(600_000);
});
