import { useState } from 'react';

/** The value, or while it is null the one before it. A new scope forgets the old value. */
export function useLastKnown<T>(value: T | null, scope: unknown): T | null {
  const [last, setLast] = useState({ value, scope });
  const known = value ?? (last.scope === scope ? last.value : null);
  if (known !== last.value || scope !== last.scope) setLast({ value: known, scope });
  return known;
}
