/** The weather as a small picture, drawn on a 64 by 64 canvas from a handful of parts. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Sky } from '../core/forecast/condition';
import { SKY_PAINT } from '../theme';

const CLOUD = 'M19 48a11 11 0 0 1-1.6-21.9 15 15 0 0 1 28.9 2A10 10 0 0 1 46 48z';
const MOON = 'M29 12a16 16 0 0 0 23 23A20.5 20.5 0 1 1 29 12z';
const RAYS = 'M32 5v6M32 53v6M5 32h6M53 32h6M13 13l4 4M47 47l4 4M13 51l4-4M47 17l4-4';
const BOLT = 'M33 34l-8 15h6l-2 13 12-18h-7l5-10z';

const drop = (x: number) => `M${x + 2} 47l-4 10`;
const flake = (x: number, y = 52) => `M${x} ${y - 5}v10m-4.3-7.5l8.6 5m0-5l-8.6 5`;

function Strokes({ path, color, width = 4 }: { path: string; color: string; width?: number }) {
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

function partsOf(sky: Sky, isNight: boolean, cloudColor: string): ReactNode[] {
  const light = (transform?: string) => (
    <G key="light" transform={transform}>
      {isNight && <Path d={MOON} fill={SKY_PAINT.moon} />}
      {!isNight && <Circle cx={32} cy={32} r={14} fill={SKY_PAINT.sun} />}
      {!isNight && <Strokes path={RAYS} color={SKY_PAINT.sun} />}
    </G>
  );
  const cloud = (transform: string, fill = cloudColor) => (
    <Path key={transform} d={CLOUD} transform={transform} fill={fill} />
  );
  const highCloud = cloud('translate(0 -7)');
  const rain = (...xs: number[]) => (
    <Strokes key="rain" path={xs.map(drop).join('')} color={SKY_PAINT.rain} />
  );
  const snow = (path: string) => (
    <Strokes key="snow" path={path} color={SKY_PAINT.snow} width={2.4} />
  );
  const veil = (path: string) => <Strokes key="veil" path={path} color={cloudColor} />;

  switch (sky) {
    case 'clear':
      return [light()];
    case 'partlyCloudy':
      return [light('translate(12 -1) scale(0.82)'), cloud('translate(-2 16) scale(0.82)')];
    case 'mostlyCloudy':
      return [light('translate(24 1) scale(0.62)'), cloud('translate(-3 5)')];
    case 'cloudy':
      return [cloud('translate(19 2) scale(0.76)', SKY_PAINT.backCloud), cloud('translate(-4 4)')];
    case 'fog':
      return [highCloud, veil('M12 49h34M21 57h31')];
    case 'haze':
      return [light('translate(8 -2) scale(0.75)'), veil('M9 49h38M19 57h36')];
    case 'showers':
      return [
        light('translate(28 -2) scale(0.56)'),
        cloud('translate(-1 -2) scale(0.9)'),
        rain(21, 34),
      ];
    case 'rain':
      return [highCloud, rain(20, 32, 44)];
    case 'thunder':
      return [highCloud, rain(17, 48), <Path key="bolt" d={BOLT} fill={SKY_PAINT.lightning} />];
    case 'snow':
      return [highCloud, snow(flake(18, 50) + flake(32, 56) + flake(46, 50))];
    case 'wintryMix':
      return [highCloud, rain(18, 46), snow(flake(32))];
  }
}

export interface SkyPictureProps {
  /** Null keeps the picture's slot empty. */
  sky: Sky | null;
  isNight: boolean;
  size: number;
  /** Whitens the clouds, for the gradient behind the sentence. */
  isOnSky?: boolean;
}

export function SkyPicture({ sky, isNight, size, isOnSky }: SkyPictureProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {sky && partsOf(sky, isNight, isOnSky ? SKY_PAINT.cloudOnSky : SKY_PAINT.cloud)}
      </Svg>
    </View>
  );
}
