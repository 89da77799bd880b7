import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUser } from '../services/session';
import { isTab } from './tabs';

// Moves between screens by name, whether the screen is a tab for this role or not.
export function useGo() {
  const navigation = useNavigation();
  const { role } = useUser();
  return useMemo(() => {
    const by = (action) => (name, params) =>
      navigation.dispatch(
        isTab(role, name)
          ? StackActions.popTo('Tabs', { screen: name, params })
          : action(name, params),
      );
    return {
      to: by(CommonActions.navigate),
      replace: by(StackActions.replace),
      // Back to that screen if it is open below; otherwise it takes this one's place.
      backTo: by(StackActions.popTo),
      back: () => navigation.goBack(),
    };
  }, [navigation, role]);
}
