import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { t as accountWords } from '../features/accounts/words';
import { useUnreadCount } from '../features/chat/queries';
import { NotificationBell } from '../features/notifications/NotificationBell';
import { NotificationListener } from '../features/notifications/NotificationListener';
import { OfflineJobCache } from '../features/staff/OfflineJobCache';
import { useUser } from '../platform/currentUser';
import { useLanguage } from '../platform/language';
import type { TabRoutes } from '../platform/routes';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { TabContext } from '../ui/Screen';
import { Text } from '../ui/Text';
import { radius, space, themedStyles, typography, useColors, useIsWide } from '../ui/theme';
import { LanguageBoundary } from './LanguageBoundary';
import { getTabLabel, tabScreens } from './tabScreens';
import { tabSets } from './tabSets';

// The default on phones. Without it, a browser keeps inactive tabs in the keyboard's tab order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 64;
const SIDEBAR_WIDTH = 200;

const tabContext = { headerButtons: <NotificationBell /> };

export function Tabs(): ReactNode {
  const { role } = useUser();
  const unreadCount = useUnreadCount();
  const language = useLanguage();
  const colors = useColors();
  const isWide = useIsWide();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <TabContext value={tabContext}>
      <NotificationListener />
      <OfflineJobCache />
      <Tab.Navigator
        // A browser's history keeps every visit to a tab, and Android's Back keeps only the last.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
        screenLayout={({ children }) => <LanguageBoundary>{children}</LanguageBoundary>}
        tabBar={(props) => (
          <View role="navigation" style={isWide && [styles.sidebar, { paddingTop: top }]}>
            {isWide && (
              <Text variant="title" color="accent" allowFontScaling={false} style={styles.wordmark}>
                {accountWords('brand')}
              </Text>
            )}
            <BottomTabBar {...props} insets={{ ...props.insets, top: 0 }} />
          </View>
        )}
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
            ? { minWidth: SIDEBAR_WIDTH, borderRightWidth: 0 }
            : { height: BAR_HEIGHT + bottom, paddingTop: space.xs },
        }}
      >
        {tabSets[role].map(({ name }) => {
          const { component, icon, showsUnreadCount } = tabScreens[name];
          const label = getTabLabel(name, {}, language);
          const count = showsUnreadCount ? unreadCount : undefined;
          const tabBarIcon = ({ focused }: { focused: boolean }): ReactNode => (
            <View
              style={[
                styles.icon,
                !isWide && styles.pill,
                focused && { backgroundColor: colors.accentSoft },
              ]}
            >
              <Icon glyph={icon} size={22} color={focused ? 'accent' : 'muted'} />
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
          );
          return (
            <Tab.Screen
              key={name}
              name={name}
              component={component}
              options={{
                title: label,
                tabBarAccessibilityLabel: count
                  ? getTabLabel('withUnread', { label, count })
                  : label,
                tabBarIcon,
              }}
            />
          );
        })}
      </Tab.Navigator>
    </TabContext>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: {
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  wordmark: {
    paddingTop: space.lg + space.xs,
    paddingBottom: space.xs,
    paddingHorizontal: space.xl,
  },
  // In a column, Yoga would limit the badge to the icon's width.
  icon: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: 28 },
  pill: { width: 56, borderRadius: radius.md },
  badge: { position: 'absolute', top: -4, left: '55%' },
}));
