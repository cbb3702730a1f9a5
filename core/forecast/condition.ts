/**
 * Reads the weather service's short wording, such as "Chance Light Snow then Mostly Cloudy". Its
 * icon codes would be easier, but they are deprecated.
 */
import { max } from 'd3-array';
import type { ForecastPeriod } from './types';

/** From the least trouble to the most, in the words that the app uses. */
export const PRECIP_TYPES = ['rain', 'rain and snow', 'snow', 'sleet', 'freezing rain'] as const;
export type Precip = (typeof PRECIP_TYPES)[number];

/** The least chance, in percent, that earns each word. */
export const ODDS = { slight: 15, chance: 25, likely: 50 } as const;

export interface Condition {
  precip: Precip | null;
  hasThunder: boolean;
  /** What the wording itself says of the odds, for when no figure is given. */
  impliedChance: number;
  murk: 'smoke' | 'fog' | 'haze' | null;
}

export type Sky =
  | 'clear'
  | 'partlyCloudy'
  | 'mostlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'haze'
  | 'showers'
  | 'rain'
  | 'thunder'
  | 'snow'
  | 'wintryMix';

const THUNDER = /thunder|t-storm/;
const NOT_FALLING_HERE = /(blowing|drifting) snow|((rain|snow) showers|\S+) in vicinity/g;

const CLOUD_COVERS: [RegExp, Sky][] = [
  [/mostly cloudy|partly sunny|increasing clouds/, 'mostlyCloudy'],
  [/partly cloudy|mostly sunny|decreasing clouds|clearing/, 'partlyCloudy'],
  [/cloudy|overcast/, 'cloudy'],
  [/sunny|clear|fair|few clouds|frost|hot/, 'clear'],
];

function precipIn(words: string): Precip | null {
  if (/freezing (rain|drizzle)/.test(words)) return 'freezing rain';
  if (/sleet|ice pellets|wintry mix/.test(words)) return 'sleet';
  const isRain = /\brain|drizzle|sprinkles/.test(words);
  if (/snow|flurries/.test(words)) return isRain ? 'rain and snow' : 'snow';
  return isRain || /showers|hail/.test(words) || THUNDER.test(words) ? 'rain' : null;
}

/** In "Heavy Snow And Patchy Fog", only the fog is patchy. */
function chanceIn(words: string): number {
  const falling = words.split(' and ').find(precipIn);
  if (!falling) return 0;
  if (/slight chance|isolated/.test(falling)) return ODDS.slight;
  return /chance|scattered|patchy|areas of/.test(falling) ? ODDS.chance : ODDS.likely;
}

function murkIn(words: string): Condition['murk'] {
  if (words.includes('smoke')) return 'smoke';
  if (/fog|mist/.test(words)) return 'fog';
  return /haze|dust|sand|\bash/.test(words) ? 'haze' : null;
}

export function readCondition(text: string): Condition {
  const words = text.toLowerCase().replace(NOT_FALLING_HERE, '');
  const parts = words.split(' then ');
  const impliedChance = max(parts, chanceIn) ?? 0;
  const likeliest = parts.filter((part) => chanceIn(part) === impliedChance).join(' ');
  return {
    precip: precipIn(likeliest),
    hasThunder: THUNDER.test(likeliest),
    impliedChance,
    murk: murkIn(words),
  };
}

export const chanceOf = (period: ForecastPeriod) =>
  period.precipChance ?? readCondition(period.shortText).impliedChance;

/** What would fall. Wording such as "Fog" can come with a high chance and name nothing. */
export const precipOf = ({ shortText, temp }: ForecastPeriod): Precip =>
  readCondition(shortText).precip ?? (temp !== null && temp <= 32 ? 'snow' : 'rain');

/** The picture for some wording, or null for wording that says nothing of the sky. */
export function skyOf(text: string): Sky | null {
  const { precip, hasThunder, impliedChance, murk } = readCondition(text);
  const words = text.toLowerCase();
  const cover = CLOUD_COVERS.find(([pattern]) => pattern.test(words))?.[1];
  if (cover && impliedChance <= ODDS.slight) return cover;
  if (precip === 'snow') return 'snow';
  if (precip === 'rain') {
    if (hasThunder && impliedChance > ODDS.slight) return 'thunder';
    return impliedChance < ODDS.likely ? 'showers' : 'rain';
  }
  if (precip) return 'wintryMix';
  if (murk) return murk === 'fog' ? 'fog' : 'haze';
  return /snow|blizzard/.test(words) ? 'snow' : null;
}

const SKY_TONES = {
  cloudy: 'overcast',
  fog: 'overcast',
  haze: 'murky',
  showers: 'wet',
  rain: 'wet',
  thunder: 'storm',
  snow: 'wintry',
  wintryMix: 'wintry',
} as const;

const hasOwnTone = (sky: Sky): sky is keyof typeof SKY_TONES => sky in SKY_TONES;

/** Names the gradient that goes behind the sentence. */
export function skyTone(sky: Sky | null, isNight: boolean) {
  if (sky && hasOwnTone(sky)) return SKY_TONES[sky];
  return isNight ? 'night' : 'day';
}
