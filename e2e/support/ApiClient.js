import fs from 'node:fs';
import {API_URL, getSampleMediaPath} from './environment';

/** Calls the test server. `user` is any object with a `token`. */
export class ApiClient {
  #requestContext;

  constructor(requestContext) {
    this.#requestContext = requestContext;
  }

  /** Resolves with Playwright's `APIResponse` for any status. */
  sendRequest(method, path, {user, ...options} = {}) {
    const headers = user ? {Authorization: `Bearer ${user.token}`} : {};
    return this.#requestContext.fetch(`${API_URL}${path}`, {method, headers, ...options});
  }

  /** Resolves with the response body, and rejects for an error status. */
  async fetchJson(method, path, options) {
    const response = await this.sendRequest(method, path, {...options, failOnStatusCode: true});
    return response.json();
  }

  async getLatestCode(phone) {
    const {code} = await this.fetchJson('GET', '/dev/latest-code', {params: {phone}});
    return code;
  }

  /** Starts a new session and resolves with `{token, user}`. */
  async signIn(phone) {
    await this.fetchJson('POST', '/auth/request', {data: {phone}});
    const code = await this.getLatestCode(phone);
    return this.fetchJson('POST', '/auth/verify', {data: {phone, code}});
  }

  /** Uploads `fileName` from `dev/media/` and resolves with its media key. */
  async uploadMedia(user, fileName) {
    const file = fs.createReadStream(getSampleMediaPath(fileName));
    const {key} = await this.fetchJson('POST', '/media', {user, multipart: {file}});
    return key;
  }
}
