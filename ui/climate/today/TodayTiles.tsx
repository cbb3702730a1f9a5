/** Today's records and normals, and how the forecast would rank. */
import type { Standing } from '../../../core/climate/dateHistory';
import type { End } from '../../../core/climate/ranks';
import type { TodayFigures } from '../../../core/climate/sections/today';
import {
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
import { openDay } from '../links';

export function TodayTiles({ figures: { today, tonight } }: { figures: TodayFigures }) {
  const { voice, text, ink } = useClimate();

  function record(standing: Standing, end: End) {
    const { element, [end]: extreme } = standing;
    return (
      <Tile
        testID={`record-${element}`}
        label={`Record ${element}`}
        caption={extreme ? recordYears(extreme) : undefined}
        onPress={extreme ? () => openDay(extreme.when[0]!) : undefined}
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
    const { element, value, rank } = standing;
    const lines = [`Would be ${shortRank(element, value, rank)}`];
    if (standing.normal !== null)
      lines.unshift(capitalize(departureText(voice, element, value, standing.normal)));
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
    </Tiles>
  );
}
