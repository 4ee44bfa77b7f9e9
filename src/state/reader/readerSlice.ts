import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  chapterPassage,
  containsVerse,
  toPassageId,
  type Passage,
} from '../../domain/bible/passage';
import type { TranslationId } from '../../domain/bible/verse';
import { verseKey, type VerseKey } from '../../domain/bible/verseKey';
import {
  chapterBeside,
  clampSplit,
  newPane,
  otherSide,
  partShown,
  travel,
  visit,
  type Pane,
  type Place,
  type Side,
} from '../../domain/panes';

interface Tour {
  source: Passage;
  stops: Passage[];
  index: number;
}

export interface ReaderState {
  a: Pane;
  b: Pane | null;
  active: Side;
  /** The first pane's share of the screen. */
  split: number;
  recentPairs: [Passage, Passage][];
  /** The cross-references that one pane is stepping through. */
  tour: ({ side: Side } & Tour) | null;
}

export const initialReader: ReaderState = {
  a: newPane(chapterPassage(verseKey(1, 1, 1)), 'krv'),
  b: null,
  active: 'a',
  split: 0.5,
  recentPairs: [],
  tour: null,
};

/** A closed second pane answers as the first. */
export const paneOf = (state: ReaderState, side: Side): Pane => state[side] ?? state.a;

/** What a pane marks, and what is compared, copied and reflected on. */
export const comparedIn = (state: ReaderState, side: Side): Passage =>
  paneOf(state, side).source ?? paneOf(state, side).passage;

function forgetSources(state: ReaderState): void {
  delete state.a.source;
  delete state.b?.source;
}

const RECENT_PAIRS = 5;
const pairId = (pair: Passage[]): string => pair.map(toPassageId).sort().join();

function send(state: ReaderState, side: Side, passage: Passage, translation?: TranslationId): void {
  const pane = state[side];
  forgetSources(state);
  state[side] = pane
    ? visit(pane, passage, translation)
    : newPane(passage, translation ?? state.a.translation);
  if (state.tour?.side === side) state.tour = null;
}

/** Marks, beside `side`, the verses that it was opened for. */
function markSource(state: ReaderState, side: Side, source: Passage | undefined): void {
  const other = state[otherSide(side)];
  if (other && source) other.source = partShown(other, source);
}

function showSource(state: ReaderState, side: Side): void {
  const pane = state[side];
  const source = pane?.source;
  if (!source || containsVerse(source, pane.top)) return;
  state[side] = { ...visit(pane, pane.passage), top: source.start, source };
}

function rememberPair(state: ReaderState): void {
  if (!state.b) return;
  const pair: [Passage, Passage] = [comparedIn(state, 'a'), comparedIn(state, 'b')];
  const others = state.recentPairs.filter(recent => pairId(recent) !== pairId(pair));
  state.recentPairs = [pair, ...others].slice(0, RECENT_PAIRS);
}

type On<Payload = object> = PayloadAction<{ side: Side } & Payload>;

export const readerSlice = createSlice({
  name: 'reader',
  initialState: initialReader,
  reducers: {
    open(state, { payload }: On<{ passage: Passage; source?: Passage } & Partial<Place>>) {
      send(state, payload.side, payload.passage, payload.translation);
      const pane = state[payload.side];
      if (pane && payload.top) pane.top = payload.top;
      markSource(state, payload.side, payload.source);
      showSource(state, otherSide(payload.side));
      rememberPair(state);
    },
    openPair(state, { payload: [a, b] }: PayloadAction<[Passage, Passage]>) {
      send(state, 'a', a);
      send(state, 'b', b);
      rememberPair(state);
    },
    turn(state, { payload: { side, step } }: On<{ step: 1 | -1 }>) {
      const pane = state[side];
      const chapter = pane && chapterBeside(pane.passage, step);
      if (chapter) send(state, side, chapter);
    },
    travel(state, { payload: { side, way } }: On<{ way: 'back' | 'forward' }>) {
      const pane = state[side];
      if (pane) state[side] = travel(pane, way);
      forgetSources(state);
      state.tour = null;
    },
    tour(state, { payload }: On<Tour>) {
      const stop = payload.stops[payload.index];
      if (!stop) return;
      send(state, payload.side, stop);
      markSource(state, payload.side, payload.source);
      state.tour = payload;
    },
    scrolled(state, { payload }: On<{ top: VerseKey }>) {
      const pane = state[payload.side];
      if (pane) pane.top = payload.top;
    },
    translate(state, { payload }: On<{ translation: TranslationId }>) {
      const pane = state[payload.side];
      if (pane) pane.translation = payload.translation;
    },
    activate(state, { payload }: On) {
      if (state[payload.side]) state.active = payload.side;
    },
    resize(state, { payload }: PayloadAction<number>) {
      state.split = clampSplit(payload);
    },
    swap(state) {
      if (!state.b) return;
      // Each list stays where it is and is sent to the other's place.
      const jumps = Math.max(state.a.jumps, state.b.jumps) + 1;
      [state.a, state.b] = [
        { ...state.b, jumps },
        { ...state.a, jumps },
      ];
      state.active = otherSide(state.active);
      if (state.tour) state.tour.side = otherSide(state.tour.side);
    },
    close(state, { payload }: On) {
      if (!state.b) return;
      forgetSources(state);
      if (payload.side === 'a') state.a = { ...state.b, jumps: state.a.jumps + 1 };
      Object.assign(state, { b: null, active: 'a', tour: null });
    },
  },
});

export const reader = readerSlice.actions;
