import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil.js';

export const SERVER_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));
const LOG_TIMEOUT_MS = 60_000;

/** Runs the server's entry point as a child process, on a free loopback port. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => {
    log += chunk;
  });

  async function waitForLog(pattern) {
    await waitUntil(() => pattern.test(log), LOG_TIMEOUT_MS);
    return log.match(pattern)[0];
  }

  /** Returns the exit code, which is null if `signal` ended the process. */
  async function killProcess(signal = 'SIGKILL') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url: await waitForLog(/http:\/\/127\.0\.0\.1:\d+/), waitForLog, killProcess };
}
