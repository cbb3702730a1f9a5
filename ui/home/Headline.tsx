/** The answer: the plain sentence and the temperature, and above Super basic the readings of the moment. */
import { StyleSheet, View } from 'react-native';
import { inSentenceCase } from '../../core/forecast/labels';
import type { Outlook } from '../../core/forecast/outlook';
import { formatNumber, formatValue, QUANTITIES, unitOf } from '../../core/quantities';
import { keepUnitsWithFigures } from '../../core/wording';
import { useUnits } from '../../state/userData';
import { ON_SKY, SPACE } from '../../theme';
import { Figure } from '../Figure';
import { SkyPanel } from '../SkyPanel';
import { SkyPicture } from '../SkyPicture';
import { Text } from '../Text';

const READINGS = ['feelsLike', 'wind', 'humidity'] as const;

export function Headline({ outlook, isBare }: { outlook: Outlook; isBare: boolean }) {
  const { sentence, current, sky, isNight } = outlook;
  const units = useUnits();
  return (
    <SkyPanel sky={sky} isNight={isNight} style={isBare && styles.bare}>
      {sentence !== null && (
        <Text testID="sentence" variant={isBare ? 'poster' : 'sentence'} color={ON_SKY.text}>
          {keepUnitsWithFigures(sentence)}
        </Text>
      )}
      <View>
        <View style={styles.now}>
          <View testID="temperature" accessible style={styles.temperature}>
            <Text variant="hero" color={ON_SKY.text}>
              {formatNumber('temp', current.temp, units)}
            </Text>
            {current.temp !== null && (
              <Text
                variant="heading"
                color={ON_SKY.muted}
                maxFontSizeMultiplier={1}
                style={styles.degrees}
              >
                {unitOf('temp', units)}
              </Text>
            )}
          </View>
          {!isBare && <SkyPicture sky={sky} isNight={isNight} size={72} isOnSky />}
        </View>
        {!isBare && <Summary outlook={outlook} />}
      </View>
      {!isBare && (
        <View style={styles.readings}>
          {READINGS.map((id) => (
            <View key={id} accessible style={styles.reading}>
              <Text variant="caption" color={ON_SKY.muted}>
                {QUANTITIES[id].name}
              </Text>
              <Figure
                quantity={id}
                value={current[id]}
                color={ON_SKY.text}
                unitColor={ON_SKY.muted}
              />
            </View>
          ))}
        </View>
      )}
    </SkyPanel>
  );
}

function Summary({ outlook: { current, days } }: { outlook: Outlook }) {
  const units = useUnits();
  const extremes = (['high', 'low'] as const).flatMap((id) => {
    const value = days[0]?.[id] ?? null;
    return value === null ? [] : [`${QUANTITIES[id].name}\u00A0${formatValue(id, value, units)}`];
  });
  return (
    <View style={styles.summary}>
      {current.text !== null && (
        <Text variant="label" color={ON_SKY.text} style={styles.condition}>
          {inSentenceCase(current.text)}
        </Text>
      )}
      <Text variant="caption" color={ON_SKY.muted}>
        {extremes.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bare: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl },
  now: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  temperature: { flexDirection: 'row' },
  degrees: { marginTop: SPACE.sm, marginLeft: 2 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  condition: { maxWidth: '100%' },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: ON_SKY.divider,
  },
  reading: { flexGrow: 1, minWidth: '28%' },
});
