/** A phone's screen reader orders rows by where they lie, so the list's own cell will do. */
export const ListCell = undefined;
