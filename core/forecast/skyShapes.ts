/** The weather as a small picture, from a handful of parts. The app and Android's widgets draw it. */
import type { Sky } from './condition';

export const SKY_CANVAS = '0 0 64 64';

type Paint = 'sun' | 'moon' | 'cloud' | 'backCloud' | 'rain' | 'snow' | 'lightning';

/** The attributes of an SVG path whose line ends are round. */
export interface SkyShape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

const CLOUD = 'M19 48a11 11 0 0 1-1.6-21.9 15 15 0 0 1 28.9 2A10 10 0 0 1 46 48z';
const MOON = 'M29 12a16 16 0 0 0 23 23A20.5 20.5 0 1 1 29 12z';
const SUN = 'M18 32a14 14 0 0 1 28 0 14 14 0 0 1-28 0z';
const RAYS = 'M32 5v6M32 53v6M5 32h6M53 32h6M13 13l4 4M47 47l4 4M13 51l4-4M47 17l4-4';
const BOLT = 'M33 34l-8 15h6l-2 13 12-18h-7l5-10z';

const drop = (x: number) => `M${x + 2} 47l-4 10`;
const flake = (x: number, y = 52) => `M${x} ${y - 5}v10m-4.3-7.5l8.6 5m0-5l-8.6 5`;

const strokes = (d: string, stroke: string, strokeWidth = 4): SkyShape => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

/** From back to front. */
export function skyShapes(sky: Sky, isNight: boolean, paint: Record<Paint, string>): SkyShape[] {
  const sunOrMoon = isNight
    ? [{ d: MOON, fill: paint.moon }]
    : [{ d: SUN, fill: paint.sun }, strokes(RAYS, paint.sun)];
  const light = (transform: string) => sunOrMoon.map((shape) => ({ ...shape, transform }));
  const cloud = (transform: string, fill = paint.cloud) => ({ d: CLOUD, fill, transform });
  const highCloud = cloud('translate(0 -7)');
  const rain = (...xs: number[]) => strokes(xs.map(drop).join(''), paint.rain);
  const snow = (d: string) => strokes(d, paint.snow, 2.4);
  const veil = (d: string) => strokes(d, paint.cloud);

  switch (sky) {
    case 'clear':
      return sunOrMoon;
    case 'partlyCloudy':
      return [...light('translate(12 -1) scale(0.82)'), cloud('translate(-2 16) scale(0.82)')];
    case 'mostlyCloudy':
      return [...light('translate(24 1) scale(0.62)'), cloud('translate(-3 5)')];
    case 'cloudy':
      return [cloud('translate(19 2) scale(0.76)', paint.backCloud), cloud('translate(-4 4)')];
    case 'fog':
      return [highCloud, veil('M12 49h34M21 57h31')];
    case 'haze':
      return [...light('translate(8 -2) scale(0.75)'), veil('M9 49h38M19 57h36')];
    case 'showers':
      return [
        ...light('translate(28 -2) scale(0.56)'),
        cloud('translate(-1 -2) scale(0.9)'),
        rain(21, 34),
      ];
    case 'rain':
      return [highCloud, rain(20, 32, 44)];
    case 'thunder':
      return [highCloud, rain(17, 48), { d: BOLT, fill: paint.lightning }];
    case 'snow':
      return [highCloud, snow(flake(18, 50) + flake(32, 56) + flake(46, 50))];
    case 'wintryMix':
      return [highCloud, rain(18, 46), snow(flake(32))];
  }
}
