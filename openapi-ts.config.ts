import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: process.env.API_OUTPUT_DIRECTORY ?? 'src/api',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // lib/http-client.ts adds the access token.
    { name: '@hey-api/sdk', auth: false },
    { name: '@tanstack/react-query', includeInEntry: true },
  ],
});
