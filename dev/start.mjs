// Starts the dev entry. Offline mode skips Expo's online checks, so the command works with or without internet.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

const { port = '8081' } = parseArgs({ options: { port: { type: 'string' } }, strict: false }).values;

console.log(`
Pinkas
  Browser  http://localhost:${port}
           Add ?scenario=first-run|no-goals|sample|ten-years and &language=he|en|es|ru|fr
           Alt+Shift+D opens the dev panel.
  Phone    Scan the QR code below with Expo Go, on the same network (exp://<this computer's address>:${port}).
           Holding the top center of the screen for a second opens the dev panel.
`);

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [expoCli, 'start', 'dev', '--go', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});
process.exit(status ?? 0);
