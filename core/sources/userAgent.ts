import type { Fetch } from '../services';

/** The services ask callers to name themselves. A browser must not: the header fails its preflight. */
export function withUserAgent(send: Fetch, version: string, contact: string): Fetch {
  const identity = { 'User-Agent': `Plainair/${version} (${contact})` };
  return (url, options) => send(url, { ...options, headers: { ...options.headers, ...identity } });
}
