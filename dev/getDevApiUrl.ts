const DEV_API_PORT = 8000;

/** `npm run dev` starts the API on the machine that serves `bundleUrl`. */
export function getDevApiUrl(bundleUrl: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${new URL(bundleUrl).hostname}:${DEV_API_PORT}`;
}
