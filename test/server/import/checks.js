import assert from 'node:assert/strict';

/** A preview holds just these people, and one problem for each pattern, in order. */
export function assertRead({ people, problems }, expected, patterns = []) {
  assert.equal(problems.length, patterns.length, problems.join('\n'));
  patterns.forEach((pattern, index) => assert.match(problems[index], pattern));
  assert.deepEqual(people, expected);
}
