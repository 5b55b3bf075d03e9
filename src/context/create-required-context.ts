import { createContext, use } from 'react';

/** A context and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context, useValue] as const;
}
