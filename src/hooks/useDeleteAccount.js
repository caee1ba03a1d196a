import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {signOut} from '~redux/sessionActions';
import {selectToken} from '~redux/sessionSlice';
import {showToast} from '~redux/toastSlice';
import {useDeleteAccountMutation} from '~services/accountApi';

/** Returns a function that deletes the account on the server, and only then the local data. */
export const useDeleteAccount = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const {socketClient} = usePlatform();
  const [requestDeletion] = useDeleteAccountMutation();

  const deleteAccount = async () => {
    // The server would close the socket with code 4401, which the app handles as an expired session.
    socketClient.disconnect();
    try {
      await requestDeletion().unwrap();
    } catch (error) {
      socketClient.connect(token);
      throw error;
    }
    dispatch(signOut());
    dispatch(showToast({title: t('settings.accountDeleted')}));
  };

  return deleteAccount;
};
