/** An office's latest Area Forecast Discussion. */
import * as z from 'zod/mini';
import { instant } from '../instant';
import type { RequestContext } from '../request';
import { NWS_API, requestNws } from './wire';

export interface Discussion {
  /** The office's three letters, such as "ILX". */
  office: string;
  issued: number;
  text: string;
}

const productSchema = z.object({
  issuanceTime: instant,
  productText: z.string().check(z.trim(), z.minLength(1)),
});

export async function fetchDiscussion(
  context: RequestContext,
  office: string,
): Promise<Discussion> {
  const url = `${NWS_API}/products/types/AFD/locations/${office}/latest`;
  const product = await requestNws(context, url, productSchema);
  return { office, issued: product.issuanceTime, text: product.productText };
}
