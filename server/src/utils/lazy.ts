/** Defers `load` to the first call, so that a process pays only for the data that it uses. */
export function createLazyGetter<Value>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}
