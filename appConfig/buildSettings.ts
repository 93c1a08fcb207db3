import { readFileSync } from 'node:fs';

/** Google Play's upper limit for `versionCode`. */
const MAX_BUILD_NUMBER = 2_100_000_000;

export function readBuildNumber(): number {
  const value = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(value) || Number(value) > MAX_BUILD_NUMBER) {
    throw new Error(`BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER}, got ${value}.`);
  }
  return Number(value);
}

export function readFirebaseProjectId(): string | undefined {
  const path = process.env.GOOGLE_SERVICES_FILE;
  return path ? JSON.parse(readFileSync(path, 'utf8')).project_info.project_id : undefined;
}
