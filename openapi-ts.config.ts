import { defineConfig } from '@hey-api/openapi-ts';

import { defineReplyParserPlugin } from './scripts/replyParserPlugin';

/** In the app these enums have the value `unknown`, which `parseReply` gives to a newer value. */
const OPEN_ENUMS = ['AlertKind', 'CommandKind', 'DeviceFault', 'Mode'];

function addUnknownValue(schema: { enum?: readonly unknown[] }): void {
  schema.enum = [...(schema.enum ?? []), 'unknown'];
}

export default defineConfig({
  input: './server/openapi.json',
  output: './src/api/generated',
  parser: {
    patch: { schemas: Object.fromEntries(OPEN_ENUMS.map((name) => [name, addUnknownValue])) },
  },
  plugins: [
    { name: '@hey-api/client-axios', runtimeConfigPath: '@/api/client', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    defineReplyParserPlugin(),
    { name: '@hey-api/sdk', auth: false, transformer: true },
  ],
});
