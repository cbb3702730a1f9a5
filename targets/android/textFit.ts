/** Fits text to a widget by arithmetic, since the library can measure none. Sizes are in dp. */

export const NAME_SIZE = 13;
export const NOTE_SIZE = 11;

/** The height of one line of Android's system font, with the padding that a text view adds. */
export const lineHeight = (size: number) => Math.ceil(size * 1.34);

/** How many lines of a size fit in a height. Lines after the first need no padding. */
export const linesIn = (height: number, size: number) =>
  Math.max(1 + Math.floor((height - lineHeight(size)) / (size * 1.18)), 1);

/** Goes by the width of an average letter, with some slack for the ends of lines. */
export function fittingSize(text: string, largest: number, width: number, height: number): number {
  let size = largest;
  while (size > NOTE_SIZE && text.length * size * 0.56 > width * linesIn(height, size)) size--;
  return size;
}
