import {createAppStore} from '~redux/store';
import {accountApi} from '~services/accountApi';
import {marketApi} from '~services/marketApi';

import {SIGN_IN_CODE} from '../../dev/fakes/server/accountRoutes';

/** Creates the app's store on `platform`, and resolves once it has read the storage. */
export const openStore = platform =>
  new Promise(resolve => {
    const {store, persistor} = createAppStore(platform);
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve({store, persistor}));
  });

/** Signs `user` in without rendering, which leaves a session in `platform.storage`. */
export const seedSession = async (platform, user) => {
  const {store, persistor} = await openStore(platform);
  const credentials = {phone: user.phone, code: SIGN_IN_CODE};
  await store.dispatch(marketApi.endpoints.getMarket.initiate()).unwrap();
  await store.dispatch(accountApi.endpoints.verifyCode.initiate(credentials)).unwrap();
  await persistor.flush();
};
