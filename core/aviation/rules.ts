/**
 * Reads coded text from left to right with a table of rules. Every group ends up in exactly one
 * line, so one that no rule knows is kept and cannot spoil its neighbors.
 */
import { capitalize } from '../wording';
import type { CodedReport, DecodedLine, Reader } from './types';

export type Context = Reader & Pick<CodedReport, 'time' | 'raw'>;

/** Takes the pattern's captures, "" for one left out. Null declines a value that is impossible. */
type Explain = (context: Context, ...captures: string[]) => string | null;

interface Rule {
  pattern: RegExp;
  explain: Explain;
}

/** The pattern must cover whole groups, so that "FCST" is never taken for "FC". */
export function rule(pattern: RegExp | string, explain: Explain): Rule {
  const source = typeof pattern === 'string' ? pattern : pattern.source;
  return { pattern: new RegExp(`(?:${source})(?= |$)`, 'y'), explain };
}

/** A pattern for any key of the table. */
export const anyOf = (table: object) =>
  Object.keys(table)
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/[$.+]/g, '\\$&');

/** A rule for groups that always mean the same. */
export const fixed = (meanings: Record<string, string>) =>
  rule(`(${anyOf(meanings)})`, (_, code) => meanings[code]!);

/** Groups with one space between them, and without the "=" that ends a bulletin. */
export const tidy = (raw: string) => raw.replace(/\s+/g, ' ').replace(/= ?$/, '').trim();

function lineAt(text: string, start: number, rules: Rule[], context: Context): DecodedLine {
  for (const { pattern, explain } of rules) {
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    const meaning = match && explain(context, ...match.slice(1).map((capture) => capture ?? ''));
    if (meaning) return { code: match[0], meaning: capitalize(meaning) };
  }
  const end = text.indexOf(' ', start);
  return { code: text.slice(start, end < 0 ? undefined : end), meaning: null };
}

/** Takes tidy text. Unknown groups in a row share a line, since they are often a sentence. */
export function decodeGroups(text: string, rules: Rule[], context: Context): DecodedLine[] {
  const lines: DecodedLine[] = [];
  for (let start = 0; start < text.length;) {
    const line = lineAt(text, start, rules, context);
    const previous = lines.at(-1);
    if (line.meaning === null && previous?.meaning === null) previous.code += ` ${line.code}`;
    else lines.push(line);
    start += line.code.length + 1;
  }
  return lines;
}

/** The text before the first match, and the rest. */
export function splitAt(text: string, pattern: RegExp): [string, string] {
  const index = text.search(pattern);
  return index < 0 ? [text, ''] : [text.slice(0, index).trim(), text.slice(index).trim()];
}
