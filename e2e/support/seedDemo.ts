import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { ServerStack } from './ServerStack';

/** Creates the demo household, unless `stack` has it already, and returns its owner. */
export async function seedDemo({ settings, simulatorUrl }: ServerStack) {
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', 'dev.seed_data', `--simulator-url=${simulatorUrl}`],
    { cwd: 'server', env: { ...process.env, ...settings } },
  );
  return { email: 'giulia@example.com' };
}
