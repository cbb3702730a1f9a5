import type { ZodMiniType } from 'zod/mini';

/** Stored JSON in its checked shape, or null when it is absent or unreadable. */
export function parseStored<T>(schema: ZodMiniType<T>, text: string | null): T | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
