import {expect} from '@playwright/test';
import {API_URL} from './environment';

const logsByPage = new WeakMap();

/** The API requests and socket messages of one page, oldest first. */
class NetworkLog {
  requests = [];
  socketMessages = [];

  #pendingRequests = new Set();
  #requestCountAtReady = Infinity;

  constructor(page) {
    page.on('request', request => this.#addRequest(request));
    page.on('requestfinished', request => this.#pendingRequests.delete(request));
    page.on('requestfailed', request => this.#pendingRequests.delete(request));
    page.on('websocket', socket => {
      this.#requestCountAtReady = Infinity;
      socket.on('framereceived', ({payload}) => this.#addSocketMessage(JSON.parse(payload)));
    });
  }

  /**
   * Waits for the socket's `ready` message and for the refetch that follows it. After that, only a
   * live event can bring another user's change to the open screen.
   */
  async waitForLiveConnection() {
    await expect
      .poll(() => this.requests.length > this.#requestCountAtReady, 'refetch after `ready`')
      .toBe(true);
    await this.waitForResponses();
  }

  async waitForResponses() {
    await expect.poll(() => this.#pendingRequests.size, 'pending API requests').toBe(0);
  }

  async waitForSocketMessage(type) {
    await expect.poll(() => this.socketMessages.map(message => message.type)).toContain(type);
  }

  #addRequest(request) {
    if (request.url().startsWith(API_URL)) {
      this.requests.push(request);
      this.#pendingRequests.add(request);
    }
  }

  #addSocketMessage(message) {
    this.socketMessages.push(message);
    if (message.type === 'ready') {
      this.#requestCountAtReady = this.requests.length;
    }
  }
}

export const startNetworkLog = page => logsByPage.set(page, new NetworkLog(page));

/** @returns {NetworkLog} */
export const getNetworkLog = page => logsByPage.get(page);
