import { expect, test } from 'vitest';

import { MAX_RECORDS_PER_PAGE, takePage } from './limits';

test('a page is limited by its record count', () => {
  expect(takePage(Array(1000).fill({}))).toHaveLength(MAX_RECORDS_PER_PAGE);
});

test('a page is limited by its JSON length', () => {
  expect(takePage(Array(10).fill('x'.repeat(100_000)))).toHaveLength(2);
});

test('an oversized record gets a page of its own', () => {
  expect(takePage(['x'.repeat(1_000_000), 'x'])).toHaveLength(1);
});
