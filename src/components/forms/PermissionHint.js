import {useTranslation} from 'react-i18next';
import {Banner} from '~components/common';
import {useLinks} from '~hooks/useLinks';

export const PermissionHint = ({icon, message}) => {
  const {t} = useTranslation();
  const {openSettings} = useLinks();
  return (
    <Banner
      icon={icon}
      message={message}
      actionLabel={t('common.openSettings')}
      onAction={openSettings}
    />
  );
};
