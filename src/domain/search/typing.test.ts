import { expect, test } from '@jest/globals';
import { earlierQueries } from './typing';

test.each([
  ['그릿', ['그리', '그']],
  ['교호', ['교']],
  ['뷁', ['뷀']],
  ['love', []],
])('before %s was typed, the field held %j', (query, earlier) => {
  expect(earlierQueries(query)).toEqual(earlier);
});
