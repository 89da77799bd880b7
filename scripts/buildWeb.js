import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const output = join(root, 'web');

execSync('npx expo export --platform web --output-dir ../web', {
  cwd: join(root, 'frontend'),
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_URL: '/app' },
});

// Compressed once here, so that serving the app costs the server nothing.
const params = { [constants.BROTLI_PARAM_QUALITY]: Number(process.env.BROTLI_QUALITY ?? 11) };
for (const name of readdirSync(output, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(name)) continue;
  const bytes = readFileSync(join(output, name));
  writeFileSync(join(output, `${name}.br`), brotliCompressSync(bytes, { params }));
  writeFileSync(join(output, `${name}.gz`), gzipSync(bytes, { level: 9 }));
}
