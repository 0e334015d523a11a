import { createContext, useContext } from 'react';

/** A context and its hook, which throws outside the provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
