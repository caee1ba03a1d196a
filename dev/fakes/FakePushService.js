import {createEmitter} from './createEmitter';

/**
 * Records the app's calls and emits test messages. Given a `socketClient`, it also delivers the
 * server's `push` messages that are addressed to `token`. `launchTarget` is the target of a
 * notification whose press launched the app.
 *
 * @implements {import('~context/platformTypes').PushService}
 */
export class FakePushService {
  isRegistered = false;
  registerCallCount = 0;
  unregisterCallCount = 0;
  displayedNotices = [];

  #launchTarget;
  #messageEmitter = createEmitter();
  #pressEmitter = createEmitter();

  constructor({token = 'fake-push-token', socketClient, launchTarget = null} = {}) {
    this.token = token;
    this.#launchTarget = launchTarget;
    socketClient?.subscribe(message => {
      if (this.isRegistered && message.type === 'push' && message.pushToken === token) {
        this.emitMessage(message.notice);
      }
    });
  }

  async register() {
    this.registerCallCount += 1;
    this.isRegistered = true;
    return this.token;
  }

  async unregister() {
    this.unregisterCallCount += 1;
    this.isRegistered = false;
    this.displayedNotices = [];
  }

  async display(notice) {
    this.displayedNotices.push(notice);
  }

  onMessage(listener) {
    return this.#messageEmitter.subscribe(listener);
  }

  onPress(listener) {
    if (this.#launchTarget) {
      listener(this.#launchTarget);
      this.#launchTarget = null;
    }
    return this.#pressEmitter.subscribe(listener);
  }

  /** Calls the `onMessage` listeners with `notice`. */
  emitMessage(notice) {
    this.#messageEmitter.emit(notice);
  }

  /** Calls the `onPress` listeners with `target`. */
  emitPress(target) {
    this.#pressEmitter.emit(target);
  }
}
