/**
 * The one way to call a public service: a timeout, the providers' retry advice, a cap on the
 * reply's size and a checked shape. Whatever goes wrong comes out as a SourceError.
 */
import type { ZodMiniType } from 'zod/mini';
import type { DataServices, HttpReply } from '../services';
import { pause, TimeoutError, withDeadline } from '../waiting';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BYTES = 1_000_000;

/** A server error usually passes on a retry, and a rate limit lifts in about five seconds. */
const SERVER_ERROR_PAUSES_MS = [400, 1200];
const RATE_LIMIT_PAUSES_MS = [5000];

type FailureKind = 'offline' | 'network' | 'timeout' | 'status' | 'tooLarge' | 'shape';

export class SourceError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'SourceError';
  }
}

export const isNotFound = (error: unknown) => error instanceof SourceError && error.status === 404;

export interface RequestContext {
  services: Pick<DataServices, 'fetch' | 'connectivity'>;
  signal?: AbortSignal;
}

/** Downloads a body, and returns its size with the step that checks and parses it. */
type BodyReader<T> = (reply: HttpReply) => Promise<{ size: number; parse(): T | Promise<T> }>;

export interface SourceRequest<T> {
  url: string;
  read: BodyReader<T>;
  /** What a 204 means, for a service that sends one. An empty 200 is always a failure. */
  noContent?: T;
  accept?: string;
  /** Sent as JSON in a POST. */
  body?: object;
  timeoutMs?: number;
  maxBytes?: number;
}

/** `parse` throws when the body is not what the service should send. */
export function asText<T>(parse: (text: string) => T | Promise<T>): BodyReader<T> {
  return async (reply) => {
    const text = await reply.text();
    return { size: text.length, parse: () => parse(text) };
  };
}

export function asBytes<T>(parse: (bytes: Uint8Array) => T | Promise<T>): BodyReader<T> {
  return async (reply) => {
    const bytes = new Uint8Array(await reply.arrayBuffer());
    return { size: bytes.length, parse: () => parse(bytes) };
  };
}

export const asJson = <T>(schema: ZodMiniType<T>) =>
  asText((text) => schema.parse(JSON.parse(text)));

export async function request<T>(context: RequestContext, source: SourceRequest<T>): Promise<T> {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt(context, source);
    } catch (error) {
      const wait = pausesAfter(error)[retries];
      if (wait === undefined) throw error;
      await pause(wait, context.signal);
    }
  }
}

function pausesAfter(error: unknown): number[] {
  if (!(error instanceof SourceError)) return [];
  if (error.status === 403 || error.status === 429) return RATE_LIMIT_PAUSES_MS;
  const mayPass = error.kind === 'network' || (error.status !== null && error.status >= 500);
  return mayPass ? SERVER_ERROR_PAUSES_MS : [];
}

async function attempt<T>({ services, signal }: RequestContext, source: SourceRequest<T>) {
  if (!services.connectivity.isOnline()) throw new SourceError('offline', 'No connection');
  const body = await withDeadline(
    source.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    (deadline) => download(services, source, deadline),
    signal,
  ).catch((error: unknown) => {
    throw asSourceError(error instanceof TimeoutError ? 'timeout' : 'network', error);
  });
  try {
    return await body.parse();
  } catch (error) {
    throw asSourceError('shape', error);
  }
}

async function download<T>(
  { fetch }: RequestContext['services'],
  { url, read, noContent, accept, body, maxBytes = DEFAULT_MAX_BYTES }: SourceRequest<T>,
  signal: AbortSignal,
) {
  const reply = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(accept && { Accept: accept }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    signal,
  });
  if (reply.status < 200 || reply.status > 299) {
    throw new SourceError('status', `Status ${reply.status}`, reply.status);
  }
  if (reply.status === 204 && noContent) return { size: 0, parse: () => noContent };
  const checkSize = (size: number) => {
    if (size > maxBytes) throw new SourceError('tooLarge', `The reply is over ${maxBytes} bytes`);
  };
  checkSize(Number(reply.headers.get('Content-Length')));
  const downloaded = await read(reply);
  checkSize(downloaded.size);
  return downloaded;
}

function asSourceError(kind: FailureKind, error: unknown): SourceError {
  if (error instanceof SourceError) return error;
  const message = error instanceof Error ? error.message : String(error);
  return Object.assign(new SourceError(kind, message), { cause: error });
}
