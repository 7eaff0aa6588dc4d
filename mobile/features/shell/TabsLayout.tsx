import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, type IconName } from '../../components';
import { colors, fonts } from '../../lib/theme';
import { appendUnreadCount, useUnreadNotificationCount } from '../notifications';

const TAB_BAR_HEIGHT = 58;

function createTabOptions(title: string, icon: IconName, unreadCount = 0) {
  return {
    title,
    tabBarAccessibilityLabel: appendUnreadCount(title, unreadCount),
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <>
        <Icon name={icon} size={22} color={focused ? 'accent' : 'faint'} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </>
    ),
  };
}

export function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, borderTopWidth: 1 },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('tabs.explore'), 'map')} />
      <Tabs.Screen name="rankings" options={createTabOptions(t('tabs.rankings'), 'trophy')} />
      <Tabs.Screen name="tee-times" options={createTabOptions(t('tabs.teeTimes'), 'time')} />
      <Tabs.Screen name="passport" options={createTabOptions(t('tabs.passport'), 'book')} />
      <Tabs.Screen
        name="circle"
        options={createTabOptions(t('tabs.circle'), 'people', unreadCount)}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -3, right: -12 } });
