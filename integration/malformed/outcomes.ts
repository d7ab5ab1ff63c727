import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SatchelError } from '../../contract/errors';
import { eachCase, fuzzScale } from '../../testing/malformed';

/**
 * Runs `attempt` on damaged input. It may give a result or a coded refusal, and nothing else.
 * Each outcome in `expected` must come up, which shows that the cases reach past the first check.
 */
export function survives(title, usualCount, expected, attempt) {
  test(title, { timeout: fuzzScale * 600_000 }, async (t) => {
    const outcomes = await eachCase(title, usualCount, async (chance) => {
      try {
        return (await attempt(chance)) ?? 'read';
      } catch (error) {
        if (error instanceof SatchelError && error.code !== 'internal') return error.code;
        throw error;
      }
    });
    t.diagnostic(JSON.stringify(outcomes));
    assert.deepEqual(
      expected.filter((outcome) => !outcomes[outcome]),
      [],
    );
  });
}
