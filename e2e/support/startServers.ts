import type { FullConfig } from '@playwright/test';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import serveFiles from 'serve-handler';

/**
 * Exports the browser preview and serves it on a free port, which it stores in E2E_APP_URL.
 * Set that variable beforehand to test a preview that is already running.
 */
async function servePreview() {
  if (process.env.E2E_APP_URL) return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', 'dev']);
  const options = { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serveFiles(request, response, options));
  await once(server.unref().listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Stores the stack's description in E2E_STACK, and returns the function that stops it. */
async function startStack(stateDirectory: string) {
  mkdirSync(stateDirectory, { recursive: true });
  const child = spawn('poetry', ['run', 'python', '-m', 'dev.e2e_stack', stateDirectory], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    process.env.E2E_STACK = line;
    return async () => {
      child.stdin.end();
      await exit;
    };
  }
  throw new Error(`The server stack exited while starting. See the logs in ${stateDirectory}.`);
}

/** Starts the preview and the server stack, which all workers share. */
export default async function startServers({ projects }: FullConfig) {
  const stateDirectory = join(projects[0].outputDir, 'stack');
  const [stopStack] = await Promise.all([startStack(stateDirectory), servePreview()]);
  return stopStack;
}
