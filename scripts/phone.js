// Serves on the local network and starts Expo's dev server, pointed at that address.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runCommand, serve } from '../backend/serve.js';
import { readSettings, StartError } from '../backend/settings.js';

const VIRTUAL_ADAPTER = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

function networkAddress() {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_ADAPTER.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new StartError(
    'No network was found. Join the phone’s Wi-Fi, or set HOST to your address.',
  );
}

await runCommand(async () => {
  const { HOST } = process.env;
  const host = HOST && HOST !== '0.0.0.0' ? HOST : networkAddress();
  const url = await serve(readSettings({ ...process.env, HOST: host }));
  console.log('Scan the code below with a phone on this network. Sign-in codes are printed here.');

  const args = ['node_modules/expo/bin/cli', 'start', '--lan', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, args, {
    cwd: fileURLToPath(new URL('../frontend', import.meta.url)),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
});
