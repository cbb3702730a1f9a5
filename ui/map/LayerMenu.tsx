/** The button at the top right, and the card of layer toggles that it opens. */
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { LAYER_NAMES, MAP_LAYERS, type MapLayer } from '../../core/map/layers';
import { useChangeSettings, useSettings } from '../../state/userData';
import { RADIUS, SHADOW, SPACE, useTheme } from '../../theme';
import { RoundButton } from '../buttons';
import { useClearance } from '../clearance';
import { PickRow } from '../PickRow';
import { useTextScale } from '../textScale';
import { useBackToClose } from './useBackToClose';

/** At ordinary text size. */
const CARD_WIDTH = 272;

const HINTS: Record<MapLayer, string> = {
  radar: 'Rain, and where it goes',
  temp: 'Near the ground',
  cloud: 'How much sky is covered',
  wind: 'Speed and direction',
};

export function LayerMenu() {
  const { top } = useClearance();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View style={[styles.button, { top }]}>
        <RoundButton
          icon={isOpen ? 'close' : 'layers'}
          label={isOpen ? 'Close layers' : 'Layers'}
          onPress={() => setIsOpen(!isOpen)}
          isFloating
        />
      </View>
      {isOpen && <Toggles onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Toggles({ onClose }: { onClose(): void }) {
  const { colors } = useTheme();
  const { belowPlacePill, aboveTabDock } = useClearance();
  const { mapLayers } = useSettings();
  const changeSettings = useChangeSettings();
  const width = CARD_WIDTH * Math.max(useTextScale(), 1);
  useBackToClose(onClose);

  const toggle = (layer: MapLayer) =>
    changeSettings({
      mapLayers: MAP_LAYERS.filter((it) => mapLayers.includes(it) !== (it === layer)),
    });

  return (
    <View style={[styles.sheet, { paddingTop: belowPlacePill, paddingBottom: aboveTabDock }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        role="group"
        aria-label="Layers"
        style={[styles.card, { width, backgroundColor: colors.floating }]}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.clip}>
          {MAP_LAYERS.map((layer) => (
            <PickRow
              key={layer}
              role="switch"
              icon={layer}
              label={LAYER_NAMES[layer]}
              hint={HINTS[layer]}
              isPicked={mapLayers.includes(layer)}
              onPress={() => toggle(layer)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACE.lg, zIndex: 1 },
  sheet: { position: 'absolute', inset: 0, alignItems: 'flex-end', paddingHorizontal: SPACE.lg },
  card: {
    maxWidth: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  clip: { flexGrow: 0, borderRadius: RADIUS.card },
});
