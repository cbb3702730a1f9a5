import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeMetar } from '../../../core/aviation/metar';
import { decodeTaf } from '../../../core/aviation/taf';
import { decodeSample, linesOf, sampleMetars, sampleTafs } from '../../support/sampleReports';
import { hasSamples } from '../../support/samples';

/** Shaped like real groups, with any digits at all, so that they reach past the patterns. */
const GROUP_SHAPES = [
  /^(METAR|TAF|AMD|COR|RMK|KSPI|TEMPO|BECMG|PROB\d\d|NIL|LAST NO AMDS|AFT|TIL|AND|V|=|\$)$/,
  /^(\d{6}Z|\d{4}\/\d{4}|FM\d{4,6}|\d{1,9}|T[XN]M?\d\d\/\d{4}Z)$/,
  /^(WS\d{3}\/|WND )?(\d{5,6}(G\d\d)?KT|\d{3}V\d{3})( AFT \d{2,4})?$/,
  /^[MP]?(\d )?\d(\/\d)?SM$/,
  /^(FEW|OVC|VV|SLP|CIG |A2|T0|P0|I1|4\/)(\d{3}|\/\/\/)$/,
  /^[+-]?(VC)?(TS|SH|FZ)?(RA|SN|FG)?([BE]\d{2,4}){0,2}$/,
  /^(LTG|CB|VIS|CIG|VISNO)( (DSNT|N|SW-W|AND|-|MOV|RWY\d|\d\/\d|\dV\d)){0,4}$/,
  /^(PK WND \d{5}\/|WSHFT |AMD NOT SKED TIL |NEXT )\d{2,6}$/,
];

const anyText = fc
  .tuple(
    fc.constantFrom('', 'KSPI 071454Z', 'KSPI 071454Z RMK', 'TAF KSPI 071120Z 0712/0812'),
    fc.array(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        ...GROUP_SHAPES.map((shape) => fc.stringMatching(shape)),
      ),
      { maxLength: 25, size: 'max' },
    ),
    fc.constantFrom(' ', '  ', '\n', '\t'),
  )
  .map(([opening, groups, gap]) => [opening, ...groups].join(gap));

describe.each([
  ['METAR', decodeMetar, sampleMetars],
  ['TAF', decodeTaf, sampleTafs],
])('the %s decoder keeps every group, in order, and words no nonsense', (_, decode, samples) => {
  function check(raw, units) {
    const parts = decodeSample(decode, raw, units);
    const groups = raw.replace(/=\s*$/, '').match(/\S+/g) ?? [];
    expect(
      linesOf(parts)
        .map(({ code }) => code)
        .join(' '),
    ).toBe(groups.join(' '));
    const words = parts.flatMap(({ title, lines }) => [
      title,
      ...lines.map((line) => line.meaning),
    ]);
    expect(words.join()).not.toMatch(/undefined|null|NaN|Invalid|–| {2}/);
  }

  test('whatever the text', () => {
    fc.assert(fc.property(anyText, fc.constantFrom('us', 'metric'), check), { numRuns: 2000 });
  });

  test.skipIf(!hasSamples)('in every real report', () => {
    expect(samples().length).toBeGreaterThan(2000);
    for (const raw of samples()) check(raw, 'us');
  });
});
