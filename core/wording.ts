/** Small pieces of English that several subjects need. */

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** A line may not end between a number and its unit, as in "3 pm" or "12 mph". */
export const keepUnitsWithFigures = (text: string) =>
  text.replace(/(\d) (?=(?:[ap]m|min|mph|[ckm]?m|mi|ft|in|inHg|hPa)\b)/g, '$1\u00A0');

/** "Monday, Tuesday and Friday" */
export function listWords(items: string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "1 day", "3 days" */
export const countText = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "1st", "12th", "23rd" */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['st', 'nd', 'rd'][(place % 10) - 1]) || 'th'}`;
}
