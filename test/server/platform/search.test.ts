import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildContainsPattern} from '../../../server/src/platform/database/database';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

test('matches_pattern finds exactly the texts that contain the term in any case', async () => {
  const unit = fc.constantFrom('a', 'A', 'b', '卫', '衣', '%', '_', '\\', ' ');
  const pairs = fc.sample(
    fc.tuple(fc.string({unit, maxLength: 8}), fc.string({unit, maxLength: 3})),
    {seed: 1, numRuns: 2000},
  );

  const matches = await server.context.database.queryColumn(
    'SELECT matches_pattern(unnest($1::text[]), unnest($2::text[]))',
    [pairs.map(([text]) => text), pairs.map(([, term]) => buildContainsPattern(term))],
  );

  expect(matches).toEqual(
    pairs.map(([text, term]) => text.toLowerCase().includes(term.toLowerCase())),
  );
});

test('a two-character order search can use an index', async () => {
  const planLines = await server.context.database.runTransaction(async transaction => {
    await transaction.execute('SET LOCAL enable_seqscan = off');
    return transaction.queryColumn(
      'EXPLAIN SELECT FROM orders WHERE matches_pattern(search_text, $1)',
      [buildContainsPattern('卫衣')],
      {customPlan: true},
    );
  });

  expect(planLines.join('\n')).toContain('orders_list_characters_idx');
});
