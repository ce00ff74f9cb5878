/** Resolves to true if `promise` fulfills and to false if it rejects. */
export function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
