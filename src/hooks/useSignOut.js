import {useDispatch} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {signOut} from '~redux/sessionActions';
import {useRevokeSessionMutation} from '~services/accountApi';

/** Returns a function that signs out. It clears the phone even if the server is unreachable. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const {socketClient} = usePlatform();
  const [revokeSession] = useRevokeSessionMutation();

  const endSession = async () => {
    // The server closes the socket of a revoked session, which would read as an expired one.
    socketClient.disconnect();
    await revokeSession();
    dispatch(signOut());
  };

  return endSession;
};
