import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/base/icon';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { HomeScreen } from '@/screens/home-screen';
import { SettingsScreen } from '@/screens/settings-screen';

import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = { Home: 'sunrise', Settings: 'sliders' };

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => haptics.play('selection') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.foregroundMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.monoMedium, fontSize: 11, lineHeight: 15, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={22} color={focused ? 'link' : 'foregroundMuted'} />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
