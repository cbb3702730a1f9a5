/** Weather codes such as "-SHRA" and "VCTS", which reports, forecasts and remarks all use. */
import { listWords } from '../wording';
import { anyOf } from './rules';

const PHENOMENA: Record<string, string> = {
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'sleet',
  GR: 'hail',
  GS: 'snow pellets',
  UP: 'precipitation of unknown type',
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'dust storm',
};

const QUALIFIERS: Record<string, string> = {
  '-': 'light',
  '+': 'heavy',
  MI: 'shallow',
  PR: 'partial',
  BC: 'patches of',
  DR: 'low drifting',
  BL: 'blowing',
  FZ: 'freezing',
};

/** A kind of weather, without its strength. */
export const WEATHER_KIND = `(?:TS)?(?:SH|MI|PR|BC|DR|BL|FZ)?(?:${anyOf(PHENOMENA)}){1,3}|TS|SH`;
export const WEATHER = `[+-]?(?:VC)?(?:${WEATHER_KIND})`;

export function weatherWords(code: string): string {
  if (code === '+FC') return 'tornado or waterspout';
  const parts: string[] = code.match(/[+-]|../g) ?? [];
  const what = [
    ...parts.flatMap((part) => QUALIFIERS[part] ?? []),
    listWords(parts.flatMap((part) => PHENOMENA[part] ?? [])),
    parts.includes('SH') && 'showers',
  ];
  if (code.endsWith('TS')) what.push('thunderstorm');
  else if (parts.includes('TS')) what.unshift('thunderstorm with');
  if (parts.includes('VC')) what.push('nearby');
  return what.filter(Boolean).join(' ');
}
