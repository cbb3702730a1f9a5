/** The tabs, and the floating pill that switches between them. */
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useServices } from '../../state/services';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { TAB_DOCK_HEIGHT, useClearance } from '../clearance';
import { FloatingPill } from '../FloatingPill';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'map', title: 'Map', icon: 'map' },
  { name: 'nerd', title: 'Nerd', icon: 'nerd' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

/** The bar cannot grow, so its labels scale little, as in the system's own tab bars. */
const MAX_LABEL_SCALE = 1.2;

export function DockedTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabDock {...props} />}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

function TabDock({ state, navigateToTab }: BottomTabBarProps) {
  const { device } = useServices();
  const { colors } = useTheme();
  const { bottom } = useClearance();
  return (
    <FloatingPill role="tablist" style={[styles.dock, { bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        const isActive = index === state.index;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => {
              device.haptic('selection');
              navigateToTab(route.key);
            }}
            style={[styles.tab, isActive && { backgroundColor: colors.accentWash }]}
          >
            <Icon name={tab.icon} size={24} tone={tone} weight={isActive ? 'fill' : 'regular'} />
            <Text variant="unit" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {tab.title}
            </Text>
          </Touchable>
        );
      })}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    height: TAB_DOCK_HEIGHT,
    padding: 5,
  },
  tab: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
