/** Caches a one-argument function. Call it per parse, so that no chat content stays in memory. */
export function memoize(computeValue) {
  const cache = new Map();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
