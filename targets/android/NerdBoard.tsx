import type { ColorProp } from 'react-native-android-widget';
import { QUANTITIES, unitOf, type Units } from '../../core/quantities';
import { READINGS, type Reading } from '../../core/widgets/readings';
import type { BoardFace } from '../../core/widgets/types';
import { RADIUS } from '../../theme/tokens';
import { Box, Heading, Rest, Row, Words, type FaceProps } from './parts';

export const boardCells = ({ figures }: BoardFace, readings: Reading[], units: Units) =>
  readings.map((id) => ({
    ...QUANTITIES[id],
    figure: figures[READINGS.indexOf(id)]!,
    unit: unitOf(id, units),
  }));

export function NerdBoard(
  props: FaceProps<'NerdBoard'> & { cells: ReturnType<typeof boardCells> },
) {
  const { card, cells, look, ink, width, height, isWide } = props;
  const size = Math.floor(isWide ? Math.min(width / 13, 26) : Math.min(width / 8, height / 8, 19));
  const parts = cells.map(({ name, figure, unit, color }) => ({
    name,
    label: <Words text={name} color={ink.muted} />,
    figure: <Words text={figure} size={size} weight="700" color={color[look]} />,
    unit: <Words text={unit} color={ink.muted} />,
  }));

  if (!isWide) {
    return (
      <Box width={width} height={height}>
        <Heading {...props} />
        {parts.map(({ name, label, figure, unit }) => (
          <Row key={name} height={0} flex={1} flexGap={2}>
            <Rest>{label}</Rest>
            {figure}
            {unit}
          </Row>
        ))}
        {card.stamp && <Words text={card.stamp} color={ink.muted} />}
      </Box>
    );
  }
  return (
    <Box width={width} height={height} flexGap={10}>
      <Heading {...props} />
      <Row height={0} flex={1} flexGap={5}>
        {parts.map(({ name, label, figure, unit }) => (
          <Rest
            key={name}
            height="match_parent"
            alignItems="center"
            justifyContent="center"
            borderRadius={RADIUS.tile}
            backgroundColor={ink.wash as ColorProp}
          >
            {label}
            {figure}
            {unit}
          </Rest>
        ))}
      </Row>
    </Box>
  );
}
