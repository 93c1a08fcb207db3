import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function runExpo(args: string[], environment: Record<string, string>, cwd?: string): void {
  execFileSync('npx', ['expo', ...args], {
    cwd,
    stdio: 'inherit',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}

/** Returns an empty directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'tepore-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
