import {createFakeSocketClient} from '../../dev/fakes/createFakeSocketClient';
import {FakePushService} from '../../dev/fakes/FakePushService';

const notice = {type: 'quote.created', jobId: 'job-1'};

const createRegisteredService = async () => {
  const socketClient = createFakeSocketClient();
  const pushService = new FakePushService({socketClient});
  const listener = jest.fn();
  pushService.onMessage(listener);
  const pushToken = await pushService.register();
  return {socketClient, pushService, listener, pushToken};
};

test('delivers a push message that is addressed to its token', async () => {
  const {socketClient, listener, pushToken} = await createRegisteredService();

  socketClient.emitMessage({type: 'push', pushToken, notice});

  expect(listener).toHaveBeenCalledWith(notice);
});

test('ignores a push message that is addressed to another token', async () => {
  const {socketClient, listener} = await createRegisteredService();

  socketClient.emitMessage({type: 'push', pushToken: 'other-token', notice});

  expect(listener).not.toHaveBeenCalled();
});

test('ignores push messages after unregister', async () => {
  const {socketClient, pushService, listener, pushToken} = await createRegisteredService();
  await pushService.unregister();

  socketClient.emitMessage({type: 'push', pushToken, notice});

  expect(listener).not.toHaveBeenCalled();
});
