import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOutDiscussion } from '../../../core/discussion/layout';
import { discussionResource } from '../../../core/discussion/resources';
import { fetchDiscussion } from '../../../core/sources/nws/discussion';
import { cacheOf } from '../../../core/storage/cache';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { SPRINGFIELD } from '../../support/places';
import { recordedNws } from '../../support/sampleNws';
import { hasSamples, sampleText } from '../../support/samples';
import { answering, recording, testServices } from '../../support/services';

const blocksIn = (...lines) =>
  layOutDiscussion(lines.join('\n')).sections.flatMap(({ blocks }) => blocks);

function shownText(text) {
  const { masthead, sections } = layOutDiscussion(text);
  const body = sections.map(({ title, period, blocks }) => [
    title,
    period,
    blocks.map((block) => [block.marker, block.text]),
  ]);
  return [masthead, body].flat(Infinity).join(' ');
}

const wordsOf = (text) => text.match(/[^\s.&$/()*•-]+/g);

test('lines that the margin broke are joined, and ones that the writer broke are not', () => {
  expect(
    blocksIn(
      'Issued at 300 AM CDT',
      'Clouds thicken through the morning ahead of a compact upper-',
      'level low.  Expect the afternoon to top out somewhere in the mid-',
      'to upper 60s, except close to the lake, where it stays nearer to',
      'Monday’s readings.',
    ),
  ).toEqual([
    {
      kind: 'paragraph',
      text: 'Issued at 300 AM CDT\nClouds thicken through the morning ahead of a compact upper-level low. Expect the afternoon to top out somewhere in the mid- to upper 60s, except close to the lake, where it stays nearer to Monday’s readings.',
    },
  ]);
});

test('list items keep their markers, and a wrapped figure is not taken for one', () => {
  const sentence = 'The coldest valleys should bottom out before sunrise at around';
  expect(
    blocksIn('-Frost is likely', '  by dawn.', '2) Milder later.', '', sentence, '5. Brr.'),
  ).toEqual([
    { kind: 'item', marker: '•', text: 'Frost is likely by dawn.' },
    { kind: 'item', marker: '2)', text: 'Milder later.' },
    { kind: 'paragraph', text: `${sentence} 5. Brr.` },
  ]);
});

test('a paragraph that starts beside its heading reflows too', () => {
  const opening = 'A weak front stalls along the coast until late on';
  expect(blocksIn(`.SYNOPSIS...${opening}`, 'Sunday.')).toEqual([
    { kind: 'paragraph', text: `${opening} Sunday.` },
  ]);
});

test('each state’s advisories start a line', () => {
  const lines = ['IL...Frost Advisory until 8 AM CDT Friday for ILZ027>031-036-037.', 'IN...None.'];
  expect(blocksIn(...lines)).toEqual([{ kind: 'paragraph', text: lines.join('\n') }]);
});

test.each([
  [['            High   Year', '-----------------------', 'Lincoln       91   1934']],
  [['Needles 112 101 113 100 / 100 100', 'Blythe  111 100 112 100 / 100 100']],
  [['Site       High', '', 'Peoria       90', 'Urbana       89']],
])('a table keeps every space: %j', (rows) => {
  expect(blocksIn('Records:', ...rows)).toEqual([
    { kind: 'paragraph', text: 'Records:' },
    { kind: 'table', text: rows.join('\n') },
  ]);
});

test('headings open sections, and one inside a section is a subheading', () => {
  const text = '.SHORT TERM /TONIGHT/...Dry.\r\n.FRIDAY...\r\nWet.\r\n&&\r\n$$\r\nSmith';
  expect(layOutDiscussion(text).sections).toEqual([
    {
      title: 'SHORT TERM',
      period: 'TONIGHT',
      blocks: [
        { kind: 'paragraph', text: 'Dry.' },
        { kind: 'subheading', text: 'FRIDAY' },
        { kind: 'paragraph', text: 'Wet.' },
      ],
    },
    { title: null, period: null, blocks: [{ kind: 'paragraph', text: 'Smith' }] },
  ]);
});

test('no word is lost or moved, whatever the text', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '\n',
      '\n\n',
      '\r',
      ' ',
      '   ',
      '\t',
      '...',
      '\n.',
      '\n&&\n',
      '\n$$',
      '\n- ',
      '\n1. ',
    ),
    fc.constantFrom('-\n', ' /', '/...', ' (', ')...', '\u2028', '\n935 AM EST Tue Jan 20 2026\n'),
    fc.stringMatching(/^[A-Za-z\d]{1,9}$/),
    fc.lorem({ maxCount: 14 }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      expect(wordsOf(shownText(pieces.join('')))).toEqual(wordsOf(pieces.join('')));
    }),
    { numRuns: 2000 },
  );
});

test('the sample discussion is the place’s own, and is kept for an hour', async () => {
  const now = () => Date.parse('2026-05-07T15:10Z');
  const services = testServices({ now, fetch: sampleFetch({ now, scenario: 'snow' }) });
  const { body, ttlMin } = await cacheOf(services).get(discussionResource(SPRINGFIELD));
  expect(ttlMin).toBe(60);
  expect(layOutDiscussion(body.text).officeName).toBe('Springfield IL');
  expect(shownText(body.text)).toContain('chance of snow');
});

test.each([{ '@graph': [] }, { issuanceTime: '2026-05-07T15:10Z', productText: '\n' }])(
  'a reply with no text is a failure: %j',
  async (body) => {
    await expect(fetchDiscussion(answering(body), 'ILX')).rejects.toMatchObject({ kind: 'shape' });
  },
);

describe.skipIf(!hasSamples)('recorded discussions', () => {
  test.each([
    ['afd/OUN-2026-03-05.json', '2026-03-05T17:25Z', 'Norman OK', { titles: 7, item: 3, table: 1 }],
    ['new-york-ny/afd.json', '2026-01-20T14:35Z', 'New York NY', { titles: 6, item: 2, table: 0 }],
    [
      'lumberton-nj-feature-flags/afd.json',
      '2025-12-19T11:08Z',
      'Mount Holly NJ',
      { titles: 7, item: 0, table: 0 },
    ],
    ['afd/GUM-2016-06-18.txt', '2016-06-18T20:09Z', 'Tiyan GU', { titles: 6, item: 0, table: 0 }],
  ])('%s is read whole', async (path, issuanceTime, name, counts) => {
    const file = sampleText(`nws/${path}`);
    const body = path.endsWith('.txt') ? { issuanceTime, productText: file } : JSON.parse(file);
    const { issued, text } = await fetchDiscussion(answering(body), 'XXX');
    const { officeName, sections } = layOutDiscussion(text);
    const ofKind = (wanted) => blocksIn(text).filter(({ kind }) => kind === wanted);
    expect([issued, officeName]).toEqual([Date.parse(issuanceTime), name]);
    expect(wordsOf(shownText(text))).toEqual(wordsOf(body.productText));
    expect({
      titles: sections.filter(({ title }) => title).length,
      item: ofKind('item').length,
      table: ofKind('table').length,
    }).toEqual(counts);
    // A break left in the middle of a long sentence is one that should have been undone.
    for (const block of ofKind('paragraph')) expect(block.text).not.toMatch(/.{45}[^.]\n/);
  });

  test('Anchorage asks its office, not its grid', async () => {
    const { fetch, urls } = recording(recordedNws('anchorage-ak'));
    const place = { id: 'anchorage', lat: 61.2181, lon: -149.9003 };
    await expect(cacheOf(testServices({ fetch })).get(discussionResource(place))).rejects.toThrow();
    expect(urls[1]).toBe('https://api.weather.gov/products/types/AFD/locations/AFC/latest');
  });
});
