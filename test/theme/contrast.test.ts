import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { cross, range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { QUANTITIES } from '../../core/quantities';
import { temperatureInk } from '../../core/temperatureRamp';
import { DEPARTURE_GRADIENTS, LOOKS, ON_SKY, SKY_GRADIENTS } from '../../theme/looks';

extend([a11y]);

const tooFaint = (inks, grounds) =>
  cross(inks, grounds).filter(([ink, ground]) => colord(ink).contrast(ground) < 4.5);

describe.each(Object.entries(LOOKS))('in the %s look, 4.5:1 holds for', (look, colors) => {
  const { page, card, inset, accentWash, floating, track } = colors;

  test('each text color', () => {
    const inks = [colors.heading, colors.body, colors.muted, colors.accent, colors.danger];
    expect(tooFaint(inks, [page, card, inset, accentWash, floating, track])).toEqual([]);
    expect(tooFaint([colors.warning, colors.accent], [colors.warningFill])).toEqual([]);
    expect(tooFaint([colors.onAccent], [colors.accent])).toEqual([]);
  });

  test('each quantity', () => {
    const inks = Object.values(QUANTITIES).map(({ color }) => color[look]);
    expect(tooFaint(inks, [page, card, inset, accentWash])).toEqual([]);
  });

  test('every temperature', () => {
    const inks = range(-60, 130).map((temp) => temperatureInk(temp, look));
    expect(tooFaint(inks, [card, accentWash])).toEqual([]);
  });
});

test('the sentence holds 4.5:1 on every sky', () => {
  expect(tooFaint([ON_SKY.text, ON_SKY.muted], Object.values(SKY_GRADIENTS).flat())).toEqual([]);
});

test('a climate sentence holds 4.5:1 on the color of any news', () => {
  expect(tooFaint([ON_SKY.text], Object.values(DEPARTURE_GRADIENTS).flat())).toEqual([]);
});
