/** What Now and the Lock Screen widgets say. */
import { ODDS, readCondition, skyTone } from '../forecast/condition';
import { inSentenceCase } from '../forecast/labels';
import type { Outlook } from '../forecast/outlook';
import { formatValue, type Units } from '../quantities';
import type { NowFace } from './types';

const EXTREMES = [
  ['H', 'high'],
  ['L', 'low'],
] as const;

/** The service's wording for anything wet runs to six words, and the Lock Screen fits three. */
function briefCondition(text: string): string {
  const { precip, hasThunder, impliedChance } = readCondition(text);
  if (!precip) return inSentenceCase(text);
  const falling = hasThunder && precip === 'rain' ? 'storms' : precip;
  return inSentenceCase(impliedChance < ODDS.likely ? `chance of ${falling}` : falling);
}

export function nowFace(outlook: Outlook, units: Units, since: string): NowFace {
  const { sentence, current, sky, isNight, days } = outlook;
  const condition = briefCondition(current.text ?? '');
  const range = EXTREMES.flatMap(([letter, id]) => {
    const value = days[0]?.[id] ?? null;
    return value === null ? [] : `${letter} ${formatValue(id, value, units)}`;
  });
  return {
    temp: formatValue('temp', current.temp, units),
    condition,
    sentence: sentence ?? condition,
    range,
    ...(sky && { sky }),
    isNight,
    tone: skyTone(sky, isNight),
    since,
  };
}
