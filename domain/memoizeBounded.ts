const MAX_ENTRY_COUNT = 10_000;

/** Memoizes a pure function of short strings and numbers. The cache empties when it is full. */
export function memoizeBounded<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = args.length === 1 ? String(args[0]) : args.join('\0');
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = compute(...args);
      if (resultsByKey.size >= MAX_ENTRY_COUNT) resultsByKey.clear();
      resultsByKey.set(key, result);
    }
    return result;
  };
}
