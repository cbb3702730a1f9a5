/** First launch: what the app is, what it is not, and where the user wants the weather. */
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DISCLAIMER } from '../../core/disclaimer';
import { useLocate } from '../../state/location';
import { useChangeSettings } from '../../state/userData';
import { ON_SKY, SPACE } from '../../theme';
import { PillButton } from '../buttons';
import { useClearance } from '../clearance';
import { Icon } from '../Icon';
import { LocateNotice } from '../places/LocateNotice';
import { SkyPanel } from '../SkyPanel';
import { Text } from '../Text';
import { Landscape } from './Landscape';

export function WelcomeScreen() {
  const { top, bottom } = useClearance();
  const changeSettings = useChangeSettings();
  const { locate, isLocating, outcome } = useLocate();

  async function goOn(to: '/' | '/places') {
    await changeSettings({ disclaimerAccepted: true });
    router.dismissTo('/');
    if (to !== '/') router.push(to);
  }

  async function askForLocation() {
    const { kind } = await locate();
    if (kind !== 'failed') await goOn(kind === 'found' ? '/' : '/places');
  }

  return (
    <ScrollView
      style={{ marginTop: top }}
      contentContainerStyle={[styles.page, { paddingBottom: bottom + SPACE.xs }]}
    >
      <SkyPanel sky="clear" isNight={false} style={styles.panel}>
        <Landscape />
        <Text variant="poster" role="heading" color={ON_SKY.text}>
          Plainair
        </Text>
        <Text color={ON_SKY.text}>
          The US forecast in plain words, and your state in 3D with the weather on it. No account,
          ads or tracking.
        </Text>
      </SkyPanel>
      <View style={styles.notice}>
        <Icon name="warning" tone="warning" />
        <Text variant="caption" style={styles.noticeText}>
          {DISCLAIMER}
        </Text>
      </View>
      {outcome?.kind === 'failed' && <LocateNotice outcome={outcome} />}
      <PillButton
        label="Use my location"
        icon="locate"
        isBusy={isLocating}
        onPress={askForLocation}
      />
      <PillButton label="Pick a city" icon="search" fill="card" onPress={() => goOn('/places')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
  panel: { flexGrow: 1, gap: SPACE.xs },
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.sm },
  noticeText: { flex: 1 },
});
