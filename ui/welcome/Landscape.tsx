/** A terraced hill under the weather: the app's two halves in one picture. */
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { HILL_TERRACES, SPACE } from '../../theme';
import { SkyPicture } from '../SkyPicture';

/** One contour, around the origin. Each terrace is a smaller copy, set higher. */
const CONTOUR =
  'M-128 4c-8-20 22-30 52-31s38-15 76-13 44 14 78 16 58 14 50 30-40 14-62 24-44 14-76 8-110-14-118-34z';
const STEP = 13;
const WALL_SLICES = [1, 0.75, 0.5, 0.25];

export function Landscape() {
  return (
    <View aria-hidden style={styles.scene}>
      <SkyPicture sky="showers" isNight={false} size={80} isOnSky />
      <View style={styles.hill}>
        <Svg viewBox="-140 -84 280 146" style={StyleSheet.absoluteFill} width="100%" height="100%">
          {HILL_TERRACES.map(({ top, wall }, level) => {
            const at = (drop: number) =>
              `translate(${level * 5} ${(drop - level) * STEP}) scale(${1 - level * 0.16})`;
            return (
              <G key={top}>
                {WALL_SLICES.map((drop) => (
                  <Path key={drop} d={CONTOUR} transform={at(drop)} fill={wall} />
                ))}
                <Path d={CONTOUR} transform={at(0)} fill={top} />
              </G>
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  hill: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: 56,
    maxHeight: 170,
    marginBottom: SPACE.sm,
  },
});
