import {useDispatch} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {signOut} from '~redux/sessionActions';
import {useRevokeSessionMutation} from '~services/accountApi';

/** Returns a function that signs out. It clears the local data even if the server is unreachable. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const {socketClient} = usePlatform();
  const [revokeSession] = useRevokeSessionMutation();

  const endSession = async () => {
    // The server would close the socket with code 4401, which the app handles as an expired session.
    socketClient.disconnect();
    await revokeSession();
    dispatch(signOut());
  };

  return endSession;
};
