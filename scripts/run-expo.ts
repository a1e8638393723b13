import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access and returns its standard output. */
export function runExpo(commandArguments: string[], workingDirectory = '.'): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}
