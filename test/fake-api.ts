import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';

import type { User } from '@/api';
import { createResponseError } from '@/lib/request-error';

export function createApiError(status: number, code: string) {
  return createResponseError(status, { code, message: code, fieldErrors: {} });
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** An API that accepts one school code and user, and issues random opaque tokens. */
export class FakeApi {
  isReachable = true;
  isAccountDisabled = false;
  readonly password = randomUUID();
  private readonly accessTokens = new Set();
  private readonly refreshTokens = new Set();
  private readonly handlers = new Map();
  private readonly requests = [];

  constructor(public user: User) {
    this.setResponse('POST /auth/login', ({ body }) => this.checkCredentials(body));
    this.setResponse('POST /auth/refresh', () => this.issueTokens());
    this.setResponse('POST /auth/logout', () => this.revokeSessions());
    this.setResponse('GET /me', () => this.user);
    this.setResponse('PUT /me', ({ body }) => (this.user = { ...this.user, ...body }));
  }

  get credentials() {
    return {
      schoolCode: this.user.school.code,
      username: this.user.username,
      password: this.password,
    };
  }

  /** route is "GET /drills/a". response is a body, or a function of { body, query } that may throw. */
  setResponse(route: string, response) {
    this.handlers.set(route, typeof response === 'function' ? response : () => response);
  }

  /** Returns the authorised requests that reached route, or any route if it is omitted. */
  getRequests(route?: string) {
    return this.requests.filter((request) => route === undefined || request.route === route);
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  revokeSessions() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  /** The axios adapter. A route with no response answers 404. */
  sendRequest = async (config) => {
    if (!this.isReachable) throw createNetworkError();
    const url = new URL(config.url);
    const route = `${config.method.toUpperCase()} ${url.pathname}`;
    if (route !== 'POST /auth/login') this.checkToken(route, config.headers.Authorization);

    const query = Object.fromEntries(url.searchParams);
    const request = { route, query, body: config.data && JSON.parse(config.data) };
    this.requests.push(request);
    const handler = this.handlers.get(route);
    if (!handler) throw createApiError(404, 'not_found');
    return { status: 200, data: JSON.stringify(await handler(request)), headers: {}, config };
  };

  private checkCredentials(body) {
    const isValid = Object.entries(this.credentials).every(([name, value]) => body[name] === value);
    if (!isValid) throw createApiError(401, 'invalid_credentials');
    return this.issueTokens();
  }

  private checkToken(route: string, authorization = '') {
    const validTokens = route.includes('/auth/') ? this.refreshTokens : this.accessTokens;
    if (!validTokens.has(authorization.replace('Bearer ', ''))) {
      throw createApiError(401, 'session_expired');
    }
    if (this.isAccountDisabled) throw createApiError(403, 'account_disabled');
  }

  private issueTokens() {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.accessTokens.add(tokens.accessToken);
    this.refreshTokens.add(tokens.refreshToken);
    return { ...tokens, user: this.user };
  }
}
