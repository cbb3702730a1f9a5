import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Sky } from '../core/forecast/condition';
import { SKY_CANVAS, skyShapes } from '../core/forecast/skyShapes';
import { PAINT_ON_SKY, SKY_PAINT } from '../theme';

export interface SkyPictureProps {
  /** Null keeps the picture's slot empty. */
  sky: Sky | null;
  isNight: boolean;
  size: number;
  /** Whitens the clouds, for the gradient behind the sentence. */
  isOnSky?: boolean;
}

export function SkyPicture({ sky, isNight, size, isOnSky }: SkyPictureProps) {
  const shapes = sky ? skyShapes(sky, isNight, isOnSky ? PAINT_ON_SKY : SKY_PAINT) : [];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={SKY_CANVAS}>
        {shapes.map((shape, index) => (
          <Path key={index} strokeLinecap="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
}
