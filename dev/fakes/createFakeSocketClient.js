import {createEmitter} from './createEmitter';

/** `token` is null while disconnected. `emitMessage` delivers a server message. */
export const createFakeSocketClient = () => {
  const emitter = createEmitter();
  const socketClient = {
    token: null,
    connect: token => {
      socketClient.token = token;
    },
    disconnect: () => {
      socketClient.token = null;
    },
    subscribe: emitter.subscribe,
    emitMessage: emitter.emit,
  };
  return socketClient;
};
