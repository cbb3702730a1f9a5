/** Makes the ways that people type a town's name equal: case, accents, spaces, "St." and "Saint". */

const LONG_FORMS = new Map(
  Object.entries({ st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount', hts: 'heights' }),
);
const OPENING_LONG_FORMS = new Map(
  Object.entries({ n: 'north', s: 'south', e: 'east', w: 'west', nyc: 'newyork' }),
);

/** Lowercase words with no accents or punctuation. */
export function plainWords(text: string): string[] {
  const bare = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'`‘’ʻ]/g, '')
    .toLowerCase();
  return bare.match(/[a-z]+|\d+/g) ?? [];
}

/** ["st", "louis"] gives "saintlouis". */
export function nameKey(words: string[]): string {
  const spelledOut = words.map(
    (word, index) => (index === 0 && OPENING_LONG_FORMS.get(word)) || LONG_FORMS.get(word) || word,
  );
  const key = spelledOut.join('');
  return key === 'newyorkcity' ? 'newyork' : key;
}
