import { startTransition, useEffect, useState, useSyncExternalStore } from 'react';

import type { Observable } from '../lib/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders a change at low priority, so that the control which caused it is painted first. */
export function useDeferredObservable<Value>({
  subscribe,
  getValue,
}: Pick<Observable<Value>, 'subscribe' | 'getValue'>): Value {
  const [value, setValue] = useState(getValue);
  useEffect(() => {
    const updateValue = () => startTransition(() => setValue(getValue()));
    updateValue();
    return subscribe(updateValue);
  }, [subscribe, getValue]);
  return value;
}
