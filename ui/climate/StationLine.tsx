/** Names the station above every section, lets the user pick another, and gives its cautions. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../core/climate/calendar';
import type { History } from '../../core/climate/history';
import { nextStation, stationsToOffer, type NearbyStation } from '../../core/climate/stations';
import { recordCaution, stationFacts } from '../../core/climate/words/station';
import type { ClimateStations } from '../../state/climate';
import { useUnits } from '../../state/userData';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { ListRow } from '../rows';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PickerDialog } from './pickers';

export interface StationLineProps {
  station: NearbyStation;
  stations: ClimateStations;
  history: History | null;
  today: Day;
}

export function StationLine({ station, stations, history, today }: StationLineProps) {
  const { nearby, choose, isUnsaved, saveAgain } = stations;
  const units = useUnits();
  const [isPicking, setIsPicking] = useState(false);
  const weak = history && recordCaution(history, today);
  const next = nextStation(nearby, station);

  return (
    <>
      <Touchable testID="station" onPress={() => setIsPicking(true)} style={styles.line}>
        <View style={styles.words}>
          <Text variant="label">{station.name}</Text>
          <Text variant="caption">{stationFacts(station, units, history)}</Text>
        </View>
        <Text variant="label" tone="accent">
          Change
        </Text>
      </Touchable>
      {isUnsaved && (
        <Notice
          text="Your choice of station could not be saved"
          action={{ label: 'Retry', onPress: saveAgain }}
        />
      )}
      {weak ? (
        <Notice
          text={weak}
          action={next ? { label: `Use ${next.name}`, onPress: () => choose(next.id) } : undefined}
        />
      ) : null}
      {isPicking && (
        <PickerDialog title="Stations nearby" onClose={() => setIsPicking(false)}>
          <View role="radiogroup">
            {stationsToOffer(nearby, station).map((other) => (
              <ListRow
                key={other.id}
                role="radio"
                aria-checked={other === station}
                label={other.name}
                hint={`${stationFacts(other, units)}${other.isThread ? ' · joins the area’s past sites' : ''}`}
                trailing={other === station && <Icon name="check" tone="accent" weight="bold" />}
                onPress={() => {
                  setIsPicking(false);
                  void choose(other.id);
                }}
              />
            ))}
          </View>
        </PickerDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    marginVertical: -6,
    paddingHorizontal: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  words: { flex: 1 },
});
