import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../platform/currentUser';
import type { TabName } from '../platform/routes';
import { Icon } from '../ui/Icon';
import { TabContext } from '../ui/Screen';
import { space, typography, useColors, useIsWide } from '../ui/theme';
import { features, tabEntries } from './features';
import { tabLabel, tabSets } from './tabSets';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const BAR_HEIGHT = 64;
const SIDEBAR_WIDTH = 200;

const tabContext = {
  headerButtons: features.map(
    ({ HeaderButton }, index) => HeaderButton && <HeaderButton key={index} />,
  ),
};

export function Tabs(): ReactNode {
  const { role } = useUser();
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <TabContext value={tabContext}>
      {features.map(({ Background }, index) => Background && <Background key={index} />)}
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
          tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.muted,
          tabBarActiveBackgroundColor: isWide ? colors.accentSoft : undefined,
          tabBarLabelStyle: isWide ? typography.strong : typography.caption,
          tabBarAllowFontScaling: false,
          tabBarStyle: isWide
            ? { minWidth: SIDEBAR_WIDTH }
            : { height: BAR_HEIGHT + bottom, paddingTop: space.xs },
        }}
      >
        {tabSets[role].map(({ name, icon }) => {
          const entry = tabEntries[name];
          if (!entry) return null;
          const { component, Badge } = entry;
          const tabBarIcon = ({ focused }: { focused: boolean }): ReactNode => (
            <View>
              <Icon glyph={icon} size={24} color={focused ? 'accent' : 'muted'} />
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
          );
          return (
            <Tab.Screen
              key={name}
              name={name}
              component={component}
              options={{
                title: tabLabel(name),
                tabBarAccessibilityLabel: tabLabel(name),
                tabBarIcon,
              }}
            />
          );
        })}
      </Tab.Navigator>
    </TabContext>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -6, left: 14 } });
