/** Keeps what a read gave. A failed read is tried again. */
export function remember<Value>(read: () => Promise<Value>): () => Promise<Value> {
  let kept: Promise<Value> | undefined;
  return () => {
    if (!kept) (kept = read()).catch(() => void (kept = undefined));
    return kept;
  };
}
