import {createSocketClient} from '~services/socketClient';
import {connectivity, isConnected} from './connectivity';

/**
 * The app's socket client, disconnected while the preview is offline.
 *
 * @returns {import('~context/platformTypes').SocketClient}
 */
export const createPreviewSocketClient = apiUrl => {
  const socketClient = createSocketClient(apiUrl);
  let sessionToken = null;

  const updateConnection = () => {
    if (sessionToken && isConnected()) {
      socketClient.connect(sessionToken);
    } else {
      socketClient.disconnect();
    }
  };
  connectivity.subscribe(updateConnection);

  return {
    connect: token => {
      sessionToken = token;
      updateConnection();
    },
    disconnect: () => {
      sessionToken = null;
      updateConnection();
    },
    subscribe: socketClient.subscribe,
  };
};
