import { expect, test } from '@jest/globals';
import { playHistory } from '../../test/syncHistory';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 200);

test(
  `${HISTORIES} random histories converge, and neither lose nor revive any writing`,
  async () => {
    let copies = 0;
    for (let seed = 1; seed <= HISTORIES; seed++) {
      const inTurn = seed % 4 === 0;
      const { libraries, wanted, givenUp } = await playHistory(seed, inTurn);
      const [notes] = libraries;
      const texts = notes.map(note => note.bodyText);
      const isCopy = note => note.title.endsWith('(conflict)');
      copies += notes.filter(isCopy).length;
      expect({ seed, libraries }).toEqual({ seed, libraries: libraries.map(() => notes) });
      expect({ seed, lost: wanted.filter(text => !texts.includes(text)) }).toEqual({
        seed,
        lost: [],
      });
      // Words that one device gave up can only live on as the copy of a conflict that another saw.
      const revived = notes.filter(
        note => (inTurn && isCopy(note)) || (givenUp.has(note.bodyText) && !isCopy(note)),
      );
      expect({ seed, revived }).toEqual({ seed, revived: [] });
    }
    expect(copies).toBeGreaterThan(HISTORIES);
  },
  HISTORIES * 1000,
);
