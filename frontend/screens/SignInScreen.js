import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../assets/logo.png';
import { Stack } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { SignInForm } from '../modules/accounts/components/SignInForm';
import { UntoldNotice } from '../modules/alerts/components/UntoldNotice';
import { colors, radius, space } from '../theme';

export function SignInScreen() {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.page, colors.pageLight]}
      style={[styles.page, { paddingTop: top }]}
    >
      <Screen width="form" style={styles.content}>
        <UntoldNotice />
        <Stack gap="sm" style={styles.brand}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <Text variant="display" role="heading" center>
            Kidney Care
          </Text>
          <Text center>Your readings, your results and your doctor, in one place.</Text>
        </Stack>
        <SignInForm />
        <Text variant="muted" center>
          This app is not an emergency service.
        </Text>
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xl, gap: space.xl },
  brand: { alignItems: 'center' },
  logo: { width: 96, height: 96, borderRadius: radius.pill },
});
