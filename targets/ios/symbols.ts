/** The SF Symbol for each sky. An iOS widget cannot draw paths, and the Lock Screen needs a symbol. */
import type { ImageProps } from '@expo/ui/swift-ui';
import type { Sky } from '../../core/forecast/condition';

type SymbolName = NonNullable<ImageProps['systemName']>;

export const SKY_SYMBOLS: Record<Sky, [day: SymbolName, night?: SymbolName]> = {
  clear: ['sun.max.fill', 'moon.fill'],
  partlyCloudy: ['cloud.sun.fill', 'cloud.moon.fill'],
  mostlyCloudy: ['cloud.sun.fill', 'cloud.moon.fill'],
  cloudy: ['cloud.fill'],
  fog: ['cloud.fog.fill'],
  haze: ['sun.haze.fill', 'moon.haze.fill'],
  showers: ['cloud.sun.rain.fill', 'cloud.moon.rain.fill'],
  rain: ['cloud.rain.fill'],
  thunder: ['cloud.bolt.rain.fill'],
  snow: ['cloud.snow.fill'],
  wintryMix: ['cloud.sleet.fill'],
};

export function symbolOf(sky: Sky | undefined, isNight: boolean): SymbolName {
  if (!sky) return 'thermometer.medium';
  const [day, night = day] = SKY_SYMBOLS[sky];
  return isNight ? night : day;
}
