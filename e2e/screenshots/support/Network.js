import {API_URL} from '../../support/environment';

/** Tracks and intercepts the API requests of one page. Each `pathGlob` follows the API's origin. */
export class Network {
  #page;
  #pendingRequests = new Set();

  constructor(page) {
    this.#page = page;
    page.on('request', request => this.#pendingRequests.add(request));
    page.on('requestfinished', request => this.#pendingRequests.delete(request));
    page.on('requestfailed', request => this.#pendingRequests.delete(request));
  }

  /** Suspended requests do not count. */
  get pendingRequestCount() {
    return this.#pendingRequests.size;
  }

  /** Leaves matching requests without a response, after letting `skipCount` of them through. */
  suspendRequests(pathGlob, {skipCount = 0} = {}) {
    let requestCount = 0;
    return this.#page.route(`${API_URL}${pathGlob}`, async route => {
      requestCount += 1;
      if (requestCount <= skipCount) {
        await route.continue();
      } else {
        this.#pendingRequests.delete(route.request());
      }
    });
  }

  failRequests(pathGlob) {
    return this.#page.route(`${API_URL}${pathGlob}`, route => route.abort());
  }

  restoreRequests() {
    return this.#page.unrouteAll();
  }

  /** Restarts the app without its persisted query cache. */
  async reloadWithoutCache() {
    await this.#page.addInitScript(() => localStorage.removeItem('persist:api'));
    await this.#page.reload();
    this.#pendingRequests.clear();
  }
}
