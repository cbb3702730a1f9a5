import fc from 'fast-check';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';
import { decodePng, decodePngInTurn } from '../../../core/sources/png';

const size = { width: 5, height: 3 };
const pixels = fc.uint8Array({ minLength: 60, maxLength: 60 });
const encode = (rgba) => PNG.sync.write(Object.assign(new PNG(size), { data: Buffer.from(rgba) }));
const picture = encode(fc.sample(pixels, 1)[0]);

describe('decodePng', () => {
  it('gives back the pixels that another encoder wrote', () => {
    fc.assert(
      fc.property(pixels, (rgba) => void expect(decodePng(encode(rgba), size)).toEqual(rgba)),
    );
  });

  it('refuses a file cut short at any byte', () => {
    for (let length = 0; length < picture.length; length++) {
      expect(() => decodePng(picture.subarray(0, length), size)).toThrow(/not a PNG|cut short/);
    }
  });

  it('refuses an error page and a picture of another size', () => {
    expect(() => decodePng(Buffer.from('<p>Down for now</p>'.repeat(9)), size)).toThrow(
      'not a PNG',
    );
    expect(() => decodePng(picture, { width: 3, height: 5 })).toThrow('not 3 by 5');
  });

  it('skips a picture that is no longer wanted, and goes on to the next', async () => {
    const unwanted = decodePngInTurn(picture, size, AbortSignal.abort());
    const wanted = decodePngInTurn(picture, size);
    await expect(unwanted).rejects.toThrow('Canceled');
    expect(await wanted).toHaveLength(60);
  });
});
