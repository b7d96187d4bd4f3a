import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that reads it and throws if no provider is above. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  context.displayName = name;

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue];
}
