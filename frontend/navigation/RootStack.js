import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { setUpStep } from '../modules/accounts/setUpStep';
import { Reminders } from '../modules/medications/components/Reminders';
import { DeviceNotifications } from '../modules/notifications/components/DeviceNotifications';
import { SetUpScreen } from '../screens/SetUpScreen';
import { useUser } from '../services/session';
import { navigationTheme } from '../theme/libraryThemes';
import { Header } from './Header';
import { linkingFor, navigationRef } from './links';
import { RoleTabs } from './RoleTabs';
import { routesFor, setUpRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { isTab } from './tabs';

const Stack = createStackNavigator();
const screenOptions = {
  header: (props) => <Header {...props} />,
  headerMode: 'screen',
  cardStyle: { flex: 1 },
};
const documentTitle = {
  formatter: (options) => [options?.title, 'Kidney Care'].filter(Boolean).join(' · '),
};

const screenFor = ({ name, getId, title, component }) => (
  <Stack.Screen key={name} name={name} getId={getId} component={component} options={{ title }} />
);

// Without linking, so that the address that was opened is still there after set-up.
function SetUpStack({ step }) {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={screenLayout}>
        <Stack.Screen name="SetUp" component={SetUpScreen} options={{ title: step.title }} />
        {setUpRoutes().map(screenFor)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function MainStack({ role }) {
  const linking = useMemo(() => linkingFor(role, routesFor(role)), [role]);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={RoleTabs} options={{ headerShown: false }} />
        {routesFor(role)
          .filter(({ name }) => !isTab(role, name))
          .map(screenFor)}
      </Stack.Navigator>
      {ready && role !== 'moderator' && <DeviceNotifications />}
      {role === 'patient' && <Reminders />}
    </NavigationContainer>
  );
}

export function RootStack() {
  const user = useUser();
  const step = setUpStep(user);
  return step ? (
    <SetUpStack key={step.name} step={step} />
  ) : (
    <MainStack key={user.role} role={user.role} />
  );
}
