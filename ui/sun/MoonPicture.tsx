/** The moon as the northern hemisphere sees it: lit from the right while it waxes. */
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SKY_GRADIENTS, SKY_PAINT } from '../../theme';

const SIZE = 60;

/** Down the lit edge, and back up along the half ellipse where day meets night. */
function litPath(phase: number): string {
  const [isWaxing, bulge] = [phase < 0.5, Math.cos(2 * Math.PI * phase)];
  const [radius, turnsClockwise] = [SIZE / 2, isWaxing ? bulge < 0 : bulge > 0];
  const edge = `A${radius} ${radius} 0 0 ${Number(isWaxing)} ${radius} ${SIZE}`;
  const width = (Math.abs(bulge) * radius).toFixed(2);
  return `M${radius} 0${edge}A${width} ${radius} 0 0 ${Number(turnsClockwise)} ${radius} 0Z`;
}

export function MoonPicture({ phase }: { phase: number }) {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2 - 0.5} fill={SKY_GRADIENTS.night[0]} />
        <Path d={litPath(phase)} fill={SKY_PAINT.moon} />
      </Svg>
    </View>
  );
}
