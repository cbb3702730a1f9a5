/** Divides a discussion into its sections. Only markup is dropped: "&&", "$$" and headings' dots. */
import { blocksOf, type Block } from './blocks';

export interface Section {
  /** Null for what comes before the first heading, and for the signatures. */
  title: string | null;
  /** What a heading adds between slashes, such as "THROUGH TONIGHT". */
  period: string | null;
  blocks: Block[];
}

interface DiscussionLayout {
  /** The bulletin's codes, title, office and time, as written. */
  masthead: string;
  /** Such as "Lincoln IL". */
  officeName: string | null;
  sections: Section[];
}

/** The masthead ends with a line such as "935 AM EST Tue Jan 20 2026". */
const TIME_LINE = /^\d{3,4} [AP]M \w+ \w{3} \w{3} +\d\d? \d{4}$/i;
const SECTION_END = /^\s*(&&|\$\$)$/;
/** ".NAME...", which text may follow on the same line. */
const HEADING = /^\s?\.((?:[A-Za-z]|\d\dZ).*?)\.{3,}(.*)$/;
const TITLE_AND_PERIOD = /^(.+?) +(?:\/(.+)\/|\((.+)\))$/;

function sectionTitled(heading: string): Section {
  const [, title = heading, slashed, bracketed] = TITLE_AND_PERIOD.exec(heading) ?? [];
  return { title, period: slashed ?? bracketed ?? null, blocks: [] };
}

/** A table with blank lines in it stays one table, so that its columns scroll together. */
function append(blocks: Block[], added: Block[]): void {
  for (const block of added) {
    const last = blocks.at(-1);
    if (block.kind === 'table' && last?.kind === 'table') last.text += `\n\n${block.text}`;
    else blocks.push(block);
  }
}

function sectionsOf(lines: string[]): Section[] {
  const untitled = (): Section => ({ title: null, period: null, blocks: [] });
  const sections = [untitled()];
  let pending: string[] = [];
  for (const line of [...lines, '']) {
    const [, heading, rest] = HEADING.exec(line) ?? [];
    const isEnd = SECTION_END.test(line);
    if (line !== '' && !heading && !isEnd) {
      pending.push(line);
      continue;
    }
    const section = sections.at(-1)!;
    append(section.blocks, blocksOf(pending));
    // Text after a heading keeps its column, which tells whether the margin broke the line.
    pending = rest ? [rest.padStart(line.length)] : [];
    if (isEnd) sections.push(untitled());
    else if (heading && section.title) section.blocks.push({ kind: 'subheading', text: heading });
    else if (heading) sections.push(sectionTitled(heading.trim()));
  }
  return sections.filter(({ title, blocks }) => title !== null || blocks.length > 0);
}

export function layOutDiscussion(text: string): DiscussionLayout {
  const lines = text.split(/\r*\n|[\r\u2028\u2029]/).map((line) => line.trimEnd());
  const mastheadEnd = lines.findIndex((line) => TIME_LINE.test(line) || HEADING.test(line));
  const bodyStart = TIME_LINE.test(lines[mastheadEnd] ?? '') ? mastheadEnd + 1 : 0;
  const masthead = lines.slice(0, bodyStart).filter(Boolean).join('\n');
  return {
    masthead,
    officeName: /^National Weather Service (.+)$/im.exec(masthead)?.[1] ?? null,
    sections: sectionsOf(lines.slice(bodyStart)),
  };
}
