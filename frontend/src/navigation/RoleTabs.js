import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBarInsetContext } from '../components/ui/bottomInset';
import { useUnreadNotificationCount } from '../hooks/notificationHooks';
import { useTranslation } from '../i18n';
import InboxScreen from '../screens/shared/inbox/InboxScreen';
import ProfileScreen from '../screens/shared/profile/ProfileScreen';
import TabBar, { useTabBarInset } from './TabBar';

const Tabs = createBottomTabNavigator();

/** A role's three `tabs`, followed by Inbox and Profile. The third is the centre and opens first. */
export default function RoleTabs({ tabs }) {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const unreadCount = useUnreadNotificationCount();
  return (
    <TabBarInsetContext value={tabBarInset}>
      <Tabs.Navigator
        initialRouteName={tabs.at(-1).name}
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        {tabs.map(({ name, component, titleKey, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(titleKey), icon }}
          />
        ))}
        <Tabs.Screen
          name="Inbox"
          component={InboxScreen}
          options={{ title: t('tabs.inbox'), icon: 'notifications', tabBarBadge: unreadCount }}
        />
        <Tabs.Screen
          name="Profile"
          component={ProfileScreen}
          options={{ title: t('tabs.profile'), icon: 'person' }}
        />
      </Tabs.Navigator>
    </TabBarInsetContext>
  );
}
