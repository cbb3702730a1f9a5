/** One state in 3D with its weather, and the controls that float over it. */
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pick, type Size } from '../../core/map/camera';
import type { StateAtlas } from '../../core/map/modelResources';
import { toStage, type StagePoint } from '../../core/map/stage';
import type { Place } from '../../core/places/place';
import { useMapWeather } from '../../state/map/mapWeather';
import { useStateModel } from '../../state/map/stateModel';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/userData';
import { RADIUS, SHADOW, SPACE, useTheme } from '../../theme';
import { useClearance } from '../clearance';
import { LARGE_TEXT_SCALE, TextScaleLimit } from '../textScale';
import { LayerMenu } from './LayerMenu';
import { Legends } from './Legends';
import { MapCanvas } from './MapCanvas';
import { MapCredits } from './MapCredits';
import { MapHeader } from './MapHeader';
import { MapNotice } from './MapNotice';
import { Markers } from './Markers';
import { SpotCard } from './SpotCard';
import { TimeBar } from './TimeBar';
import { useMapCamera } from './useMapCamera';
import { useMapRoom } from './useMapRoom';

export interface StateMapProps {
  place: Place;
  atlas: StateAtlas;
  size: Size;
  /** False while the tab is hidden. */
  active: boolean;
}

export function StateMap({ place, atlas: opened, size, active }: StateMapProps) {
  const { device } = useServices();
  const { look, colors } = useTheme();
  const { units, mapLayers: layers } = useSettings();
  const { aboveTabDock } = useClearance();
  const [spot, setSpot] = useState<StagePoint | null>(null);
  const [timeBarHeight, setTimeBarHeight] = useState(0);

  const { model, ...terrain } = useStateModel(opened, active);
  const atlas = useMemo(() => ({ ...opened, model }), [opened, model]);
  const { lat, lon } = place;
  const pin = useMemo(() => toStage(opened.geography.stage, { lat, lon }), [opened, lat, lon]);
  const { insets, hasTitle } = useMapRoom(size);
  const view = useMapCamera(atlas, pin, size, insets);
  const weather = useMapWeather({
    pin: place,
    model,
    layers,
    look,
    units,
    pitch: view.pitch,
    active,
  });
  const aboveTimeBar = aboveTabDock + timeBarHeight + SPACE.sm;

  function openSpot(point: StagePoint) {
    device.haptic('impact');
    setSpot(point);
  }

  function closeSpot() {
    setSpot(null);
    view.slideBack();
  }

  return (
    <>
      <MapCanvas
        model={model}
        weather={weather.parts}
        active={active}
        view={view.wanted}
        onCameraChange={(camera) => view.camera.set(camera)}
        onLongPress={(finger) => openSpot(pick(model, view.camera.get(), size, finger))}
        onPress={closeSpot}
      />
      <Markers
        atlas={atlas}
        camera={view.camera}
        size={size}
        insets={insets}
        pin={{ point: pin, name: place.town, rain: weather.pinRain, onOpen: () => openSpot(pin) }}
        spot={spot}
      />
      <TextScaleLimit value={LARGE_TEXT_SCALE}>
        <MapHeader code={hasTitle ? model.code : null} onReset={view.reset}>
          <MapNotice terrain={terrain} weather={weather} zone={place.timeZone} />
        </MapHeader>
        <View style={[styles.foot, { bottom: aboveTabDock }]}>
          {!spot && <MapCredits isLoading={model.detail === 'flat' && !terrain.hasFailed} />}
          <View style={[styles.panel, { backgroundColor: colors.floating }]}>
            {!spot && <Legends legends={weather.legends} />}
            <View onLayout={({ nativeEvent }) => setTimeBarHeight(nativeEvent.layout.height)}>
              <TimeBar weather={weather} zone={place.timeZone} />
            </View>
          </View>
        </View>
      </TextScaleLimit>
      {spot && active && (
        <SpotCard
          atlas={atlas}
          spot={spot}
          step={weather.shown}
          bottom={aboveTimeBar}
          onCover={(height) => view.keepInSight(spot, aboveTimeBar + height)}
          onClose={closeSpot}
        />
      )}
      <LayerMenu />
    </>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
  panel: { borderRadius: RADIUS.card, boxShadow: SHADOW.floating },
});
