import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveFiles from 'serve-handler';

/**
 * Exports the browser preview and serves it on a free port, which it stores in E2E_APP_URL.
 * Set that variable beforehand to test a preview that is already running.
 */
export default async function servePreview() {
  if (process.env.E2E_APP_URL) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const options = { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serveFiles(request, response, options));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
