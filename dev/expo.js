import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// By default Expo sends telemetry, checks versions online and advertises on the local network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(cliArguments, { environment, stdio = 'inherit' } = {}) {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment };
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    env,
    stdio,
  });
}

/** Runs an Expo command to its end, showing only its errors. */
export async function runExpo(cliArguments, environment) {
  const child = spawnExpo(cliArguments, { environment, stdio: ['ignore', 'ignore', 'inherit'] });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
