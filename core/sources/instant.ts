import * as z from 'zod/mini';

/** A time that a service writes as text, read as epoch milliseconds. */
export const instant = z.pipe(z.pipe(z.string(), z.transform(Date.parse)), z.number());
