/** `npm run dev`: starts the dev server, then Expo, and stops both when either ends. */
import { spawn, type ChildProcess } from 'node:child_process';

import waitOn from 'wait-on';
import which from 'which';

import testLogins from '../dev/test-logins.json';

const SERVER_PORT = process.env.PORT ?? '8080';
const EXPO_PORT = '8081';

function stopOnExit(child: ChildProcess, stopChild: () => void): void {
  process.on('exit', () => {
    if (child.exitCode === null && child.signalCode === null) stopChild();
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

function startServer(): void {
  // `go run` does not forward signals to the program, so its process group is signalled.
  const server = spawn('go', ['-C', 'server', 'run', './dev'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  stopOnExit(server, () => server.pid && process.kill(-server.pid, 'SIGINT'));
}

function startExpo(): void {
  const expo = spawn(
    'expo',
    ['start', 'dev', '--dev-client', '--scheme', 'mealjot', '--port', EXPO_PORT],
    {
      stdio: 'inherit',
      env: {
        EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}`,
        // These keep Expo from contacting its servers, so it starts without internet.
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
      },
    },
  );
  stopOnExit(expo, () => expo.kill('SIGINT'));
}

async function main(): Promise<void> {
  if (!which.sync('go', { nothrow: true })) {
    console.error('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl.');
    process.exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit(0));

  console.log('Starting the server. The first build takes a few minutes.');
  startServer();
  await waitOn({ resources: [`http-get://127.0.0.1:${SERVER_PORT}/readyz`] });
  startExpo();
  await waitOn({ resources: [`http-get://localhost:${EXPO_PORT}/status`] });

  console.log(`\nMealjot is ready. Open http://localhost:${EXPO_PORT}\n\nTest logins:`);
  for (const { email, password } of Object.values(testLogins)) {
    console.log(`  ${email}  ${password}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

void main();
