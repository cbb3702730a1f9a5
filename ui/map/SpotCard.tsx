/** The long press's card. It floats above the time bar, so a spot can be watched through time. */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ComponentRef } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import type { StateAtlas } from '../../core/map/modelResources';
import { isInMapArea, nameSpot } from '../../core/map/spot';
import type { StagePoint } from '../../core/map/stage';
import type { Moment } from '../../core/map/weather/timeline';
import { STATE_NAMES } from '../../core/places/states';
import { useUnits } from '../../state/userData';
import { RADIUS, SHADOW, SPACE, SPRING, useTheme } from '../../theme';
import { RoundButton } from '../buttons';
import { useClearance } from '../clearance';
import { Text } from '../Text';
import { SpotReadings } from './SpotReadings';
import { useBackToClose } from './useBackToClose';

export interface SpotCardProps {
  atlas: StateAtlas;
  spot: StagePoint;
  step: Moment;
  /** From the foot of the screen. */
  bottom: number;
  /** Says how much of the map the card hides, for each new spot. */
  onCover(height: number): void;
  onClose(): void;
}

export function SpotCard({ atlas, spot, step, bottom, onCover, onClose }: SpotCardProps) {
  const { colors } = useTheme();
  const { belowPlacePill } = useClearance();
  const units = useUnits();
  const title = useRef<ComponentRef<typeof View>>(null);
  const [height, setHeight] = useState(0);
  const name = useMemo(
    () => (isInMapArea(atlas, spot) ? nameSpot(atlas, spot, units) : null),
    [atlas, spot, units],
  );
  useBackToClose(onClose);

  const reportCover = useEffectEvent(onCover);
  useEffect(() => reportCover(height), [spot, height]);

  function takeFocus() {
    if (!title.current) return;
    // A browser's screen reader follows the keyboard's focus, and a phone's has its own.
    if (Platform.OS === 'web') {
      // The sheet may not have risen yet, and the browser would scroll the whole map to reach it.
      (title.current as Pick<HTMLElement, 'focus'>).focus({ preventScroll: true });
    } else {
      AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
    }
  }

  return (
    <BottomSheet
      detached
      enablePanDownToClose
      topInset={belowPlacePill}
      bottomInset={bottom}
      animationConfigs={SPRING}
      // Otherwise a screen reader meets one "Bottom Sheet" and nothing in it.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={null}
      onChange={(index) => (index < 0 ? onClose() : takeFocus())}
      style={[styles.sheet, { backgroundColor: colors.floating }]}
    >
      <BottomSheetScrollView alwaysBounceVertical={false}>
        <View
          testID="spot-card"
          role="dialog"
          aria-label="Weather at this spot"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={styles.card}
        >
          <View style={styles.header}>
            <View ref={title} accessible tabIndex={-1} role="heading" style={styles.title}>
              <Text variant="strong">{name ?? 'Outside map area'}</Text>
            </View>
            <RoundButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </View>
          {name === null ? (
            <Text variant="small" tone="muted">
              Press and hold a spot in {STATE_NAMES[atlas.model.code]}.
            </Text>
          ) : (
            <SpotReadings model={atlas.model} spot={spot} step={step} />
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.card, boxShadow: SHADOW.floating },
  card: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.cards },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
