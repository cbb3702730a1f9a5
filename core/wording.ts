/** Small pieces of English that several subjects need. */

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Monday, Tuesday and Friday" */
export function listWords(items: string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
