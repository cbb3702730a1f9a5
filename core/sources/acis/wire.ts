/** What every call to ACIS shares. Its failures usually come as a 200 that holds an `error`. */
import * as z from 'zod/mini';
import { asText, request, type RequestContext, type SourceRequest } from '../request';

const failureSchema = z.object({ error: z.string() });

interface AcisCall<T> extends Pick<SourceRequest<T>, 'timeoutMs' | 'maxBytes'> {
  call: 'StnMeta' | 'StnData';
  body: object;
  parse(reply: unknown): T | Promise<T>;
}

export const requestAcis = <T>(context: RequestContext, { call, parse, ...rest }: AcisCall<T>) =>
  request(context, {
    ...rest,
    url: `https://data.rcc-acis.org/${call}`,
    read: asText((text) => {
      const reply: unknown = JSON.parse(text);
      const failure = failureSchema.safeParse(reply);
      if (failure.success) throw new Error(`ACIS: ${failure.data.error}`);
      return parse(reply);
    }),
  });
