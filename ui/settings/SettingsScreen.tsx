import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { DISCLAIMER, WARNING_CHANNELS } from '../../core/disclaimer';
import { QUANTITIES } from '../../core/quantities';
import { useLocate } from '../../state/location';
import { useServices } from '../../state/services';
import { useChangeSettings, useSettings } from '../../state/userData';
import { SPACE } from '../../theme';
import { TabPage } from '../Page';
import { PageTitle } from '../PageTitle';
import { LocateNotice } from '../places/LocateNotice';
import { ListRow, RowGroup } from '../rows';
import { Text } from '../Text';
import { LinkRow } from './LinkRow';
import { SettingChoice } from './SettingChoice';

const DETAIL_HINTS = {
  superBasic: 'One sentence and the temperature',
  basic: 'Adds the next 24 hours and the week',
  nerd: 'Adds a way into charts, climate and more',
};
const UNIT_HINTS = { us: '°F, mph and inches', metric: '°C, km/h and millimeters' };
const LOCATION_HINTS = {
  device: 'Sent only to the weather services',
  manual: 'Only the places that you pick',
};

export function SettingsScreen() {
  const { device } = useServices();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <TabPage>
      <PageTitle>Settings</PageTitle>
      <RowGroup>
        <SettingChoice
          icon="detail"
          label="Detail level"
          hint={DETAIL_HINTS[settings.detailLevel]}
          options={{ superBasic: 'Super basic', basic: 'Basic', nerd: 'Nerd' }}
          value={settings.detailLevel}
          onChange={(detailLevel) => change({ detailLevel })}
        />
        <SettingChoice
          icon="units"
          label="Units"
          hint={UNIT_HINTS[settings.units]}
          options={{ us: 'US', metric: 'Metric' }}
          value={settings.units}
          onChange={(units) => change({ units })}
        />
        <SettingChoice
          icon="look"
          label="Appearance"
          options={{ light: 'Light', dark: 'Dark', system: 'System' }}
          value={settings.appearance}
          onChange={(appearance) => change({ appearance })}
        />
        <ListRow
          icon="board"
          label="Nerd board"
          hint={settings.nerdReadings.map((id) => QUANTITIES[id].name).join(', ')}
          onPress={() => router.push('/board')}
        />
      </RowGroup>
      <RowGroup>
        <LocationChoice />
        <ListRow icon="pin" label="Saved places" onPress={() => router.push('/places')} />
        <ListRow icon="sources" label="Data sources" onPress={() => router.push('/sources')} />
      </RowGroup>
      <RowGroup title="Warnings">
        <Text variant="small" style={styles.disclaimer}>
          {DISCLAIMER}
        </Text>
        {WARNING_CHANNELS.map((link) => (
          <LinkRow key={link.url} link={link} />
        ))}
      </RowGroup>
      <Text variant="caption" centered>
        Plainair · Version {device.appVersion}
        {'\n'}No account, ads or tracking
      </Text>
    </TabPage>
  );
}

function LocationChoice() {
  const { locationMode } = useSettings();
  const { locate, stop, isLocating, outcome } = useLocate();
  return (
    <SettingChoice
      icon="locate"
      label="Location"
      hint={isLocating ? 'Finding your location' : LOCATION_HINTS[locationMode]}
      options={{ device: 'Device', manual: 'Manual' }}
      value={locationMode}
      onChange={(mode) => (mode === 'device' ? locate() : stop())}
    >
      <LocateNotice outcome={outcome} />
    </SettingChoice>
  );
}

const styles = StyleSheet.create({ disclaimer: { padding: SPACE.lg } });
