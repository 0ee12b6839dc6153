import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'widgets'];

/** Prebuild overwrites a Swift file of this scope's package, so it is copied, not linked. */
const MODIFIED_SCOPE = '@bittingz';

/** Runs `expo prebuild` on a copy of the project in the empty `outputDirectory`. */
export function prebuildProject(outputDirectory: string): void {
  for (const inputPath of [...INPUT_PATHS, path.join('node_modules', MODIFIED_SCOPE)]) {
    fs.cpSync(
      path.join(ROOT_DIRECTORY, inputPath),
      path.join(outputDirectory, inputPath),
      {
        recursive: true,
      },
    );
  }
  for (const name of fs.readdirSync(path.join(ROOT_DIRECTORY, 'node_modules'))) {
    if (name !== MODIFIED_SCOPE && !name.startsWith('.')) {
      fs.symlinkSync(
        path.join(ROOT_DIRECTORY, 'node_modules', name),
        path.join(outputDirectory, 'node_modules', name),
      );
    }
  }
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
      // The widget plugin logs every step to stdout.
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
