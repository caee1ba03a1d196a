import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {prefetchContact} from '~services/contactsApi';

/** Caches the contact of each target for offline use, whenever `fetchedAt` changes. */
export const useContactPrefetch = (targets, fetchedAt) => {
  const dispatch = useDispatch();
  const prefetchContacts = useEffectEvent(() =>
    targets.forEach(target => dispatch(prefetchContact(target))),
  );
  useEffect(() => prefetchContacts(), [fetchedAt]);
};
