import {
  CommonActions,
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { SERVER_URL } from '../services/serverUrl';
import { isTab } from './tabs';

export const navigationRef = createNavigationContainerRef();
let config;

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export function linkingFor(role, routes) {
  const tabs = pathsOf(routes.filter(({ name }) => isTab(role, name)));
  const others = pathsOf(routes.filter(({ name }) => !isTab(role, name)));
  config = {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabs }, ...others },
  };
  // getLinkingURL is the latest link, so one that was tapped at the sign-in screen counts too.
  return { prefixes: ['kidneycare://', SERVER_URL], config, getInitialURL: getLinkingURL };
}

// The address to share for an app path such as /learn/<id>.
export const publicLink = (path) => `${SERVER_URL}/app${path}`;

// Opens an app path, such as a notification's link.
export function openLink(path) {
  const route = getStateFromPath(`/app${path}`, config)?.routes.at(-1);
  if (!route) return;
  const tab = route.state?.routes.at(-1);
  navigationRef.dispatch(
    tab
      ? StackActions.popTo('Tabs', { screen: tab.name, params: tab.params })
      : CommonActions.navigate(route.name, route.params),
  );
}
