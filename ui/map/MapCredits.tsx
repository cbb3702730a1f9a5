/** The credits that must stand on the map once its terrain is there. Settings has them in full. */
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { MAP_CREDITS } from '../../core/map/mapCredits';
import { terrainProvider } from '../../core/sources/terrain';
import { useServices } from '../../state/services';
import { FONT, RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../../theme';
import { Touchable } from '../Touchable';
import { SmallLabel } from './SmallLabel';

export function MapCredits({ isLoading }: { isLoading: boolean }) {
  const services = useServices();
  const { colors } = useTheme();
  const provider = terrainProvider(services);
  if (isLoading) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <SmallLabel variant="caption">Getting the terrain</SmallLabel>
      </View>
    );
  }
  return (
    <View style={styles.credits}>
      {provider === 'mapbox' && (
        <Image alt="Mapbox" source={require('../../assets/mapbox/logo.png')} style={styles.logo} />
      )}
      <View style={styles.links}>
        {MAP_CREDITS[provider].map(({ text, url }) => (
          <Touchable
            key={url}
            role="link"
            onPress={() => services.device.openLink(url)}
            style={styles.link}
          >
            <SmallLabel style={[styles.text, { backgroundColor: colors.page }]}>{text}</SmallLabel>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  credits: { alignItems: 'center', pointerEvents: 'box-none' },
  // The links' targets are taller than their text, and the logo takes up that slack.
  logo: { width: 88, height: 23, alignSelf: 'flex-start', marginBottom: -SPACE.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: TOUCH_SIZE,
    paddingBottom: SPACE.xs,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.field,
  },
  text: {
    fontFamily: FONT.regular,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
});
