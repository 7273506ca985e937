/** Serves the browser preview in the background, and the phone entry with Expo's terminal UI. */
import { spawn } from 'node:child_process';

const PREVIEW_PORT = '8082';
const expoCli = require.resolve('expo/bin/cli');

const preview = spawn(process.execPath, [expoCli, 'start', 'dev/web', '--port', PREVIEW_PORT], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
preview.on('exit', () => console.log(`The browser preview on port ${PREVIEW_PORT} has stopped.`));
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);

const phone = spawn(process.execPath, [expoCli, 'start', 'dev/phone', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
phone.on('exit', (exitCode) => {
  preview.kill();
  process.exitCode = exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => phone.kill(signal));
