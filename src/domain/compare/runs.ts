import type { TextSpan } from '../text';

/** Cuts a text wherever a mark begins or ends. The runs always add up to the text. */
export function markedRuns<Mark extends TextSpan>(
  text: string,
  marks: readonly Mark[],
): { text: string; marks: Mark[] }[] {
  const edges = marks.flatMap(mark => [mark.start, mark.end]).filter(edge => edge < text.length);
  const starts = [...new Set([0, ...edges])].sort((a, b) => a - b);
  return starts.map((start, index) => ({
    text: text.slice(start, starts[index + 1]),
    marks: marks.filter(mark => mark.start <= start && start < mark.end),
  }));
}
