import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { Session } from './navigation/Session';
import { SignInScreen } from './screens/SignInScreen';
import { followStoredSession, restoreSession, useSession } from './services/session';
import { colors } from './theme';

export function App() {
  const restored = useSession((session) => session.restored);
  const signedInId = useSession((session) => session.token && session.user.id);
  useEffect(() => {
    restoreSession();
    return followStoredSession();
  }, []);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <CrashBoundary>
          {restored && (signedInId ? <Session key={signedInId} /> : <SignInScreen />)}
        </CrashBoundary>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
