/**
 * Turns lines wrapped for a teleprinter into blocks that a phone can wrap for itself. A break that
 * the margin forced is undone, and one that the writer chose is kept.
 */

export type Block =
  | { kind: 'subheading' | 'paragraph' | 'table'; text: string }
  | { kind: 'item'; marker: string; text: string };

/** Offices wrap at 63 to 69 columns, and editing leaves some lines a little shorter. */
const FULL_LINE_COLUMNS = 60;

/** "...New AVIATION..." or "Outlook...", alone on its line. */
const SUBHEADING = /^\.{3}([^.].*?)\.{3}$|^([A-Z][^.]{0,40})\.{3}$/;
const ITEM = /^([-*•]|\d\.|\(?\d\d?\.?\))(?: |(?=[A-Z]))(.+)$/;
/** "NJ...Wind Advisory" or "Friday: VFR" */
const LABELED = /^[A-Z][\w /&-]{0,30}(\.{3}|: )/;

/** Wide gaps that do not follow a sentence, a ruled line, or figures on both sides of a slash. */
const isTableRow = (line: string) =>
  /[^\s.!?]( {3}|\t)\s*\S|[^\s.!?] {2}\S.*[^\s.!?] {2}\S|^\s*[-=_]{5}|\d +\d+ \/ +\d+ +\d/.test(
    line,
  );

/** Whether `line` carries on from `above`, having been pushed down by the margin. */
function runsOn(above: string, line: string): boolean {
  if (/^[a-z]/.test(line)) return true;
  if (above.endsWith('.') && LABELED.test(line)) return false;
  const [firstWord] = line.split(' ');
  return `${above} ${firstWord}`.length >= FULL_LINE_COLUMNS;
}

/** "low-" and "level" close up; "mid-" and "to upper" do not. */
const gapBetween = (above: string, line: string) =>
  /\w-$/.test(above) && !/^(and|or|to) /.test(line) ? '' : ' ';

function proseBlocks(lines: string[]): Block[] {
  const blocks: Block[] = [];
  lines.forEach((written, index) => {
    const line = written.trim().replace(/\s+/g, ' ');
    const above = lines[index - 1] ?? '';
    const last = blocks.at(-1);
    const open = last?.kind === 'subheading' ? undefined : last;
    const isWrapped = runsOn(above, line);
    const isMidSentence = open?.kind === 'paragraph' && isWrapped && !/[.:!?]$/.test(above);
    const subheading = isMidSentence ? null : SUBHEADING.exec(line);
    const item = isMidSentence ? null : ITEM.exec(line);
    if (subheading) blocks.push({ kind: 'subheading', text: subheading[1] ?? subheading[2]! });
    else if (item) {
      blocks.push({ kind: 'item', marker: item[1]!.replace(/[-*]/, '•'), text: item[2]! });
    } else if (open) open.text += (isWrapped ? gapBetween(above, line) : '\n') + line;
    else blocks.push({ kind: 'paragraph', text: line });
  });
  return blocks;
}

/** Takes the lines between two blank ones. A table runs from its first row to its last. */
export function blocksOf(lines: string[]): Block[] {
  const rows = lines.map(isTableRow);
  const [first, end] = [rows.indexOf(true), rows.lastIndexOf(true) + 1];
  const rowCount = rows.filter(Boolean).length;
  // A gap or two in a paragraph is a slip of the thumb, but a lone row may head the table below.
  const standsAlone =
    end === lines.length && lines.slice(0, first).every((line) => line.length < FULL_LINE_COLUMNS);
  const isTable = rowCount === 1 ? standsAlone : rowCount > (end - first) / 2;
  if (!isTable) return proseBlocks(lines);
  return [
    ...proseBlocks(lines.slice(0, first)),
    { kind: 'table', text: lines.slice(first, end).join('\n') },
    ...proseBlocks(lines.slice(end)),
  ];
}
