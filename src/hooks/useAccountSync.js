import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectRefetchRequestCount} from '~redux/connectivitySlice';
import {selectLanguage} from '~redux/preferencesSlice';
import {selectAccount} from '~redux/sessionSlice';
import {useGetAccountQuery, useUpdatePreferencesMutation} from '~services/accountApi';

/** Refetches the account, and sends the language and `pushToken` when they differ from it. */
export const useAccountSync = pushToken => {
  const account = useSelector(selectAccount);
  const language = useSelector(selectLanguage);
  const refetchRequestCount = useSelector(selectRefetchRequestCount);
  const {refetch} = useGetAccountQuery();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const isOutdated = account.language !== language || account.pushToken !== pushToken;

  useEffect(() => {
    refetch();
  }, [refetch, refetchRequestCount]);

  // `refetchRequestCount` repeats a failed update when the connection returns.
  useEffect(() => {
    if (pushToken && isOutdated) {
      updatePreferences({language, pushToken});
    }
  }, [isOutdated, language, pushToken, refetchRequestCount, updatePreferences]);
};
