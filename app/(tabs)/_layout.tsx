import { Redirect, router } from 'expo-router';
import { useFollowDevice } from '../../state/location';
import { useSettings } from '../../state/userData';
import { DockedTabs } from '../../ui/shell/TabDock';

const pickCity = () => router.navigate('/places');

export default function TabsLayout() {
  useFollowDevice(pickCity);
  return useSettings().disclaimerAccepted ? <DockedTabs /> : <Redirect href="/welcome" />;
}
