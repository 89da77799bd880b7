import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

// Puts `title`, if there is one, in place of the route's.
export function useTitle(title) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
