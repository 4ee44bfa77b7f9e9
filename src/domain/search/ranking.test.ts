import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { firstOf } from './ranking';

test('the first items are those of a full sort', () => {
  const order = (a, b) => a - b;
  const items = fc.array(fc.nat(50), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(items, fc.nat(20), (all, count) => {
      expect(firstOf(all, count, order)).toEqual([...all].sort(order).slice(0, count));
    }),
    { seed: 7 },
  );
});
