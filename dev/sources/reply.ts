import type { HttpReply } from '../../core/services';
import type { World } from '../world/weather';

export interface SampleRequest {
  url: URL;
  /** The text of a POST. */
  body?: string;
}

/** Answers a service's real URL in its real wire format, from the sample world. */
export type Answer = (request: SampleRequest, world: World) => HttpReply | Promise<HttpReply>;

/** An object is sent as JSON. This is no `Response`, which `node --jitless` lacks. */
export function reply(body: string | Uint8Array | object, status = 200): HttpReply {
  const bytes = ArrayBuffer.isView(body)
    ? new Uint8Array(body as Uint8Array)
    : new TextEncoder().encode(typeof body === 'string' ? body : JSON.stringify(body));
  return {
    status,
    headers: { get: () => null },
    text: async () => new TextDecoder().decode(bytes),
    arrayBuffer: async () => bytes.slice().buffer,
  };
}
