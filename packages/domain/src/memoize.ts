/** Caches the results of `compute`. The cache is cleared when it reaches `maxEntryCount`. */
export function memoizeByText<Result extends object | string | null>(
  compute: (text: string) => Result,
  maxEntryCount: number,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= maxEntryCount) cache.clear();
    const result = compute(text);
    cache.set(text, result);
    return result;
  };
}

/** Caches the result of `compute` for as long as its argument, which must be immutable, exists. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
