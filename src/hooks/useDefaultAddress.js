import {useStore} from 'react-redux';
import {selectAccount} from '~redux/sessionSlice';
import {getAddressValues} from '~utils/address';
import {findLatestRecord} from '~utils/records';
import {selectCachedOwnPosts} from './usePostQueries';

/**
 * Returns a function that gives the address fields of a new post: those of the user's latest post,
 * or only the pin of the base location.
 */
export const useDefaultAddress = () => {
  const store = useStore();

  const getDefaultAddress = () => {
    const state = store.getState();
    const latestPost = findLatestRecord(selectCachedOwnPosts(state));
    if (latestPost) {
      return getAddressValues(latestPost);
    }
    const {baseLat, baseLng} = selectAccount(state);
    return {location: {lat: baseLat, lng: baseLng}, addressText: '', district: ''};
  };

  return getDefaultAddress;
};
