/** Today's records and normals, and how the forecast would rank. */
import type { Standing } from '../../../core/climate/dateHistory';
import type { End } from '../../../core/climate/ranks';
import type { TodayFigures } from '../../../core/climate/sections/today';
import {
  dayText,
  departureText,
  normalWord,
  normalYears,
  recordYears,
  shortRank,
} from '../../../core/climate/words/phrases';
import { capitalize } from '../../../core/wording';
import { Text } from '../../Text';
import { Tile, Tiles } from '../../tiles';
import { useClimate } from '../context';
import { useDateOpener } from '../useDateOpener';

export function TodayTiles({ figures: { today, tonight } }: { figures: TodayFigures }) {
  const { voice, text, ink } = useClimate();
  const { open, dialog } = useDateOpener();

  function record(standing: Standing, end: End) {
    const { element, [end]: extreme } = standing;
    return (
      <Tile
        testID={`record-${element}`}
        label={`Record ${element}`}
        caption={extreme ? recordYears(extreme) : undefined}
        onPress={extreme ? () => open(extreme.when) : undefined}
      >
        <Text variant="figure" color={ink(element)}>
          {text(element, extreme?.value)}
        </Text>
      </Tile>
    );
  }

  const normal = ({ element, normal: value }: Standing) => (
    <Tile
      testID={`normal-${element}`}
      label={`${capitalize(normalWord(voice, element))} ${element}`}
      caption={normalYears(voice, element)}
    >
      <Text variant="figure">{text(element, value)}</Text>
    </Tile>
  );

  function expected(label: string, standing: Standing | null) {
    if (!standing?.rank || standing.value === null) return null;
    const { element, day, value, rank } = standing;
    const lines = [`Would be ${shortRank(element, value, rank)}`];
    if (standing.normal !== null) {
      const departure = capitalize(departureText(voice, element, value, standing.normal));
      // Tonight's low belongs to tomorrow, whose normal is not the one in the tile above.
      lines.unshift(
        day === today.day ? departure : `${departure} for ${dayText(day, 'MMM\u00A0D')}`,
      );
    }
    return (
      <Tile label={label} caption={lines.join('\n')}>
        <Text variant="figure">{text(element, value)}</Text>
      </Tile>
    );
  }

  return (
    <Tiles>
      {record(today.low, 'bottom')}
      {record(today.high, 'top')}
      {normal(today.low)}
      {normal(today.high)}
      {expected('Tonight', tonight)}
      {expected('Today', today.high)}
      {dialog}
    </Tiles>
  );
}
