/** A stand-in's state, kept across reloads as a phone's system would keep it. Browser tests read and set it. */
export function createStoredState<Value>(name: string, defaultValue: Value) {
  const key = `dev/${name}`;
  return {
    read: (): Value => JSON.parse(localStorage.getItem(key) ?? 'null') ?? defaultValue,
    write: (value: Value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
