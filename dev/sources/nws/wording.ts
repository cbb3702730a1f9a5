/** Sample weather in the weather service's words and icon codes. */
import type { SampleWeather } from '../../world/weather';
import { API } from './wire';

const SKIES = [
  { upTo: 5, code: 'skc', day: 'Sunny', night: 'Clear' },
  { upTo: 25, code: 'few', day: 'Sunny', night: 'Mostly Clear' },
  { upTo: 50, code: 'sct', day: 'Mostly Sunny', night: 'Partly Cloudy' },
  { upTo: 87, code: 'bkn', day: 'Partly Sunny', night: 'Mostly Cloudy' },
  { upTo: 100, code: 'ovc', day: 'Cloudy', night: 'Cloudy' },
];

export const FALLS = {
  rain: { code: 'rain', words: 'Rain' },
  snow: { code: 'snow', words: 'Snow' },
  thunder: { code: 'tsra', words: 'Showers And Thunderstorms' },
};

export const cloudCoverOf = (cloud: number) => SKIES.find((sky) => cloud <= sky.upTo)!;

export const iconUrl = (code: string, isDaytime: boolean) =>
  `${API}/icons/land/${isDaytime ? 'day' : 'night'}/${code}?size=medium`;

export function wordsAndIcon(
  { cloud, pop, kind }: Pick<SampleWeather, 'cloud' | 'pop' | 'kind'>,
  isDaytime: boolean,
) {
  if (pop < 15) {
    const sky = cloudCoverOf(cloud);
    return { shortForecast: isDaytime ? sky.day : sky.night, icon: iconUrl(sky.code, isDaytime) };
  }
  const { code, words } = FALLS[kind];
  const hedged = pop < 25 ? `Slight Chance ${words}` : `Chance ${words}`;
  const sure = pop < 75 ? `${words} Likely` : words;
  return { shortForecast: pop < 55 ? hedged : sure, icon: iconUrl(`${code},${pop}`, isDaytime) };
}
