/** The top of the map: the reset button, the place pill and the state's name, on a fade. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATE_NAMES, type StateCode } from '../../core/places/states';
import { SPACE, useTheme } from '../../theme';
import { RoundButton } from '../buttons';
import { useClearance } from '../clearance';
import { PlacePill } from '../PlacePill';
import { SmallLabel } from './SmallLabel';

/** As many as fit between the two round buttons on the narrowest phone. */
const MAX_DOTS = 3;

export interface MapHeaderProps {
  /** Null leaves the name out. */
  code: StateCode | null;
  onReset(): void;
  children: ReactNode;
}

export function MapHeader({ code, onReset, children }: MapHeaderProps) {
  const { page } = useTheme().colors;
  const { top, belowPlacePill } = useClearance();
  return (
    <>
      <View style={styles.header}>
        <LinearGradient
          colors={[`${page}F2`, `${page}CC`, `${page}00`]}
          locations={[0, 0.72, 1]}
          style={[styles.fade, { paddingTop: code ? belowPlacePill : top }]}
        >
          {code && (
            <>
              <SmallLabel variant="title" role="heading">
                {STATE_NAMES[code]}
              </SmallLabel>
              <SmallLabel variant="caption" tone="body">
                Press and hold any spot for its weather
              </SmallLabel>
            </>
          )}
        </LinearGradient>
        <View style={[styles.notice, { marginTop: code ? -SPACE.xl : SPACE.xxl }]}>{children}</View>
      </View>
      <View style={[styles.reset, { top }]}>
        <RoundButton icon="reset" label="Reset view" onPress={onReset} isFloating />
      </View>
      <PlacePill maxDots={MAX_DOTS} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  fade: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xxl, pointerEvents: 'none' },
  notice: { marginHorizontal: SPACE.lg },
  reset: { position: 'absolute', left: SPACE.lg },
});
