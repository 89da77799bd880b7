import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

// What the config plugins would write into the native projects. It needs no SDK.
function resolvedConfig() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, command, { cwd: join(__dirname, '..'), env });
  return JSON.parse(output)._internal.modResults[Platform.OS];
}

if (Platform.OS === 'ios') {
  test('iOS lets alerts past Focus, and each permission prompt gives its reason', () => {
    const { entitlements, infoPlist } = resolvedConfig();
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
    const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const reason = expect.stringMatching(/^Kidney Care /);
    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: reason,
      NSLocalNetworkUsageDescription: reason,
      NSPhotoLibraryUsageDescription: reason,
    });
  });
} else {
  // Android ignores `userInterfaceStyle` unless expo-system-ui is installed.
  test('Android stays light when the phone is in dark mode', () => {
    expect(resolvedConfig().strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'light',
    });
  });

  test('Android asks for exact alarms and the camera, and not for storage or the microphone', () => {
    const asked = resolvedConfig()
      .manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });
}
