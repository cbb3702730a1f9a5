/**
 * The pin, town names and the pressed spot. They are views over the map, because its own labels
 * need a font server and would lie on the ground, beneath the land.
 */
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../core/clamp';
import { lens, type Size } from '../../core/map/camera';
import type { Insets } from '../../core/map/framing';
import type { StateAtlas } from '../../core/map/modelResources';
import type { Camera, ScreenPoint } from '../../core/map/scene';
import type { StagePoint } from '../../core/map/stage';
import { surfaceAt } from '../../core/map/stateModel';
import { landmarkAt, placeTownLabels, townLandmarks } from '../../core/map/townLabels';
import type { Observable } from '../../core/observable';
import { useObservable } from '../../state/observable';
import { RADIUS, SHADOW, SPACE, useTheme } from '../../theme';
import { PlacePin, POST_HEIGHT, type PlacePinProps } from './PlacePin';
import { SmallLabel, smallLineHeight } from './SmallLabel';

const DOT_SIZE = 7;
const SPOT_SIZE = 22;

/** Room for the largest marker. */
const ANCHOR = { width: 240, height: 120 };

export interface MarkersProps {
  atlas: StateAtlas;
  camera: Observable<Camera>;
  size: Size;
  insets: Insets;
  pin: Pick<PlacePinProps, 'name' | 'rain' | 'onOpen'> & { point: StagePoint };
  spot: StagePoint | null;
}

export function Markers({
  atlas: { model, towns },
  size,
  insets,
  pin,
  spot,
  ...props
}: MarkersProps) {
  const { colors } = useTheme();
  const camera = useObservable(props.camera);
  const [flag, setFlag] = useState<Size>({ width: 0, height: 0 });
  const landmarks = useMemo(() => townLandmarks(model, towns), [model, towns]);

  const view = lens(camera, size);
  const pinAt = view.toScreen(pin.point, landmarkAt(model, pin.name, pin.point).meters);
  const spotAt = spot && view.toScreen(spot, surfaceAt(model, spot));
  const flagX = pinAt ? flagCenter(pinAt.x, flag.width, size.width) : 0;
  const labels = placeTownLabels(landmarks, {
    camera,
    size,
    insets,
    lineHeight: smallLineHeight(),
    taken: pinAt ? [{ ...flag, x: flagX, y: pinAt.y, height: flag.height + POST_HEIGHT }] : [],
  });

  const ink = { backgroundColor: colors.heading, borderColor: colors.card };
  return (
    <View testID="markers" style={styles.sheet}>
      <View aria-hidden>
        {labels.map(({ name, ...at }) => (
          <Anchor key={name} at={at}>
            <SmallLabel tone="heading" style={[styles.name, { backgroundColor: colors.veil }]}>
              {name}
            </SmallLabel>
            <View style={[styles.dot, ink]} />
          </Anchor>
        ))}
      </View>
      {pinAt && (
        <Anchor at={pinAt}>
          <PlacePin {...pin} shift={flagX - pinAt.x} onMeasure={setFlag} />
        </Anchor>
      )}
      {spotAt && (
        <Anchor at={spotAt}>
          <View
            testID="spot-marker"
            style={[styles.spot, { borderColor: colors.heading, backgroundColor: colors.veil }]}
          >
            <View style={[styles.center, ink]} />
          </View>
        </Anchor>
      )}
    </View>
  );
}

/** Near the screen's edge the flag slides along its post, as far as it can without coming off. */
function flagCenter(postX: number, flagWidth: number, screenWidth: number): number {
  const margin = flagWidth / 2 + SPACE.sm;
  const reach = Math.max(flagWidth / 2 - RADIUS.tile, 0);
  return clamp(clamp(postX, margin, screenWidth - margin), postX - reach, postX + reach);
}

/** Stands its children, centered, on a point of the screen. */
function Anchor({ at, children }: { at: ScreenPoint; children: ReactNode }) {
  const transform = [{ translateX: Math.round(at.x) }, { translateY: Math.round(at.y) }];
  return <View style={[styles.anchor, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none', overflow: 'hidden' },
  anchor: {
    ...ANCHOR,
    position: 'absolute',
    left: -ANCHOR.width / 2,
    top: -ANCHOR.height,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { paddingHorizontal: 5, borderRadius: RADIUS.field, overflow: 'hidden' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: 1,
    marginBottom: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  spot: {
    width: SPOT_SIZE,
    height: SPOT_SIZE,
    marginBottom: -SPOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    boxShadow: SHADOW.floating,
  },
  center: { width: SPACE.xs, height: SPACE.xs, borderRadius: RADIUS.pill },
});
