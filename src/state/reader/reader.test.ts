import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  chapterPassage,
  containsVerse,
  parsePassageId,
  toPassageId,
} from '../../domain/bible/passage';
import { initialReader, reader, readerSlice } from './readerSlice';
import { hasLostPlace, restoreReader, saveReader } from './savedReader';

const side = fc.constantFrom('a', 'b');
const passage = fc
  .constantFrom('GEN.1', 'REV.22', 'ROM.9.2', 'MAL.4.1-MAT.1.3')
  .map(parsePassageId);
const action = fc.oneof(
  fc.record({ side, passage }).map(reader.open),
  fc.record({ side, passage, source: passage }).map(reader.open),
  fc.tuple(passage, passage).map(reader.openPair),
  fc.record({ side, step: fc.constantFrom(1, -1) }).map(reader.turn),
  fc.record({ side, way: fc.constantFrom('back', 'forward') }).map(reader.travel),
  fc
    .record({
      side,
      source: passage,
      stops: fc.array(passage),
      index: fc.integer({ min: -1, max: 3 }),
    })
    .map(reader.tour),
  fc.record({ side }).map(reader.close),
  fc.record({ side }).map(reader.activate),
  fc.double({ noNaN: true }).map(reader.resize),
  fc.constant(reader.swap()),
);

test('any series of pane actions leaves valid references, which a restart brings back', () => {
  const property = fc.property(fc.array(action, { maxLength: 40, size: 'max' }), actions => {
    const state = actions.reduce((now, next) => readerSlice.reducer(now, next), initialReader);
    for (const { passage, top, source = passage } of [state.a, state.b].filter(Boolean)) {
      expect(parsePassageId(toPassageId(passage))).toEqual(passage);
      for (const key of [top, source.start, source.end]) {
        expect(containsVerse(chapterPassage(passage.start, passage.end), key)).toBe(true);
      }
    }
    expect(state[state.active]).not.toBeNull();
    expect(Math.abs(state.split - 0.5)).toBeLessThanOrEqual(0.25);
    expect(hasLostPlace(saveReader(state))).toBe(false);
    expect(saveReader(restoreReader(saveReader(state)))).toEqual(saveReader(state));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
