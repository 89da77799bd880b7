import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../components/ConfirmDialog';

const QUESTION = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
  danger: true,
};

// Asks before the screen closes while `hasUnsaved()` is true.
export function useLeaveGuard(hasUnsaved) {
  const navigation = useNavigation();
  const holdIfUnsaved = useEffectEvent((event) => {
    const hold = hasUnsaved();
    if (hold) event.preventDefault();
    return hold;
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (holdIfUnsaved(event) && (await confirm(QUESTION)))
          navigation.dispatch(event.data.action);
      }),
    [navigation],
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onUnload = (event) => holdIfUnsaved(event);
    window.addEventListener('beforeunload', onUnload);
    return () => window.removeEventListener('beforeunload', onUnload);
  }, []);
}
