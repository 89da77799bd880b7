import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useIsWide } from '../hooks/useIsWide';
import { NotificationBell } from '../modules/notifications/components/NotificationBell';
import { useUser } from '../services/session';
import { colors } from '../theme';
import { Header } from './Header';
import { routesFor } from './routes';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 64;

export function RoleTabs() {
  const { role } = useUser();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const routes = routesFor(role);

  return (
    <Tabs.Navigator
      screenOptions={{
        header: (props) => <Header {...props} right={<NotificationBell />} />,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.text,
        tabBarActiveBackgroundColor: colors.pageLight,
        tabBarHideOnKeyboard: true,
        // Five labels cannot grow on a small phone; the open tab's name is in the header, which does.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: wide ? 17 : 14,
          lineHeight: 20,
          fontWeight: '700',
        },
        tabBarStyle: wide ? { minWidth: 200, width: 200 } : { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS[role].map(({ name, label, icon }) => {
        const route = routes.find((candidate) => candidate.name === name);
        const tabBarIcon = ({ color }) => <Icon name={icon} size={26} color={color} />;
        return (
          route && (
            <Tabs.Screen
              key={name}
              name={name}
              component={route.component}
              options={{
                title: route.title,
                tabBarLabel: label,
                tabBarAccessibilityLabel: label,
                tabBarIcon,
              }}
            />
          )
        );
      })}
    </Tabs.Navigator>
  );
}
