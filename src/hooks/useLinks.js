import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {showToast} from '~redux/toastSlice';

/** Opens other apps, and shows a toast when the phone has no app for a link. */
export const useLinks = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {links} = usePlatform();

  const reportFailure = () =>
    dispatch(showToast({title: t('common.linkFailed'), icon: 'alert-outline', tone: 'danger'}));

  return {
    openPhoneCall: phone => links.openPhoneCall(phone).catch(reportFailure),
    openDirections: destination => links.openDirections(destination).catch(reportFailure),
    openSettings: () => links.openSettings().catch(reportFailure),
  };
};
