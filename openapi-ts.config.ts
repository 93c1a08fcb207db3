import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', runtimeConfigPath: '@/api/client', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', auth: false, validator: { response: 'zod' } },
  ],
});
