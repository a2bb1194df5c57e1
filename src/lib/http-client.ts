import axios, { type AxiosAdapter } from 'axios';

import { client } from '@/api/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

export interface RequestAuthorizer {
  runAuthorized<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function buildBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Points the generated client at apiUrl. A request with no token gets the signed-in user's. */
export function configureHttpClient(
  apiUrl: string,
  getAuthorizer: () => RequestAuthorizer | undefined,
  sendRequest: AxiosAdapter = axios.getAdapter('xhr'),
): void {
  const adapter: AxiosAdapter = (request) => {
    const authorizer = getAuthorizer();
    if (!authorizer || request.headers.has('Authorization')) return sendRequest(request);
    return authorizer.runAuthorized((accessToken) =>
      sendRequest({ ...request, headers: request.headers.concat(buildBearerHeader(accessToken)) }),
    );
  };
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
}
