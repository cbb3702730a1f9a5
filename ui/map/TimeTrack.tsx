/** The time bar's track, to drag or tap. A step with no data is thin and gray. */
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { namedSteps, shareOfTrack, stepAtShare, stepLength } from '../../core/map/timeTrack';
import type { MapWeather } from '../../state/map/mapWeather';
import { useServices } from '../../state/services';
import { RADIUS, SHADOW, TOUCH_SIZE, useTheme } from '../../theme';
import { sliderProps } from '../screenReader';
import { SmallLabel, smallLineHeight } from './SmallLabel';

const THUMB_SIZE = 22;
const LABEL_WIDTH = 64;

/** The less certain a step, the paler. */
const OPACITY = { past: 1, nowcast: 0.6, forecast: 0.35 };

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function TimeTrack({ weather, spoken }: { weather: MapWeather; spoken: string }) {
  const { steps, index, setIndex, stepBy } = weather;
  const { device } = useServices();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const left = useRef(0);

  function follow({ nativeEvent }: GestureResponderEvent) {
    const touched = stepAtShare(steps, (nativeEvent.pageX - left.current) / width);
    if (touched === index) return;
    if (steps[touched]?.available) device.haptic('selection');
    setIndex(touched);
  }

  function grab(event: GestureResponderEvent) {
    // Once a finger leaves the track, Android measures `locationX` from whatever view it is over.
    left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  }

  return (
    <View
      {...sliderProps(stepBy)}
      aria-label="Time"
      aria-valuemin={0}
      aria-valuemax={steps.length - 1}
      aria-valuenow={index}
      aria-valuetext={spoken}
      focusable
      onKeyDown={({ nativeEvent: { key } }) => key in KEY_STEPS && stepBy(KEY_STEPS[key]!)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.area}
    >
      <View style={styles.track}>
        {steps.map(({ offsetMin, kind, available }, i) => (
          <View
            key={offsetMin}
            style={[
              styles.step,
              { flex: stepLength(steps, i) },
              available
                ? { backgroundColor: colors.accent, opacity: OPACITY[kind] }
                : [styles.gap, { backgroundColor: colors.disabled }],
            ]}
          />
        ))}
        <View
          style={[
            styles.thumb,
            { left: shareOfTrack(steps[index]!.offsetMin) * width },
            { backgroundColor: colors.card, borderColor: colors.accent },
          ]}
        />
      </View>
      <View style={styles.labels}>
        <SmallLabel>{steps[0]!.offset}</SmallLabel>
        {namedSteps(steps, width, smallLineHeight()).map(({ offsetMin, offset }) => (
          <SmallLabel
            key={offsetMin}
            centered
            style={[styles.named, { left: shareOfTrack(offsetMin) * width }]}
          >
            {offset}
          </SmallLabel>
        ))}
        <SmallLabel>{steps.at(-1)!.offset}</SmallLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: 2,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  track: { height: THUMB_SIZE, flexDirection: 'row', alignItems: 'center', gap: 1.5 },
  step: { height: 6, borderRadius: 2 },
  gap: { height: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    boxShadow: SHADOW.floating,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  named: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
