import {useTranslation} from 'react-i18next';
import {formatList, formatNumber, formatPhone} from '~translations';
import {IdentityCard} from './IdentityCard';
import {ProIdentityCard} from './ProIdentityCard';

/** @param {{account: import('~services/generated/apiSchema').Account}} props */
export const OwnIdentityCard = ({account}) => {
  const {t} = useTranslation();
  const {id, displayName, pro, shop} = account;

  if (pro) {
    return <ProIdentityCard pro={{...pro, id, displayName}} />;
  }
  if (shop) {
    return (
      <IdentityCard
        userId={id}
        name={shop.shopName}
        description={formatList(shop.categories.map(category => t(`shopCategories.${category}`)))}
        statistics={[
          {label: t('profile.deliveryRadius'), value: t('format.km', {distance: shop.radiusKm})},
          {label: t('profile.categories'), value: formatNumber(shop.categories.length)},
        ]}
      />
    );
  }
  return (
    <IdentityCard
      userId={id}
      name={displayName}
      description={formatPhone(account.phone)}
      statistics={[
        {label: t('profile.openJobs'), value: formatNumber(account.openJobCount)},
        {label: t('profile.hiredJobs'), value: formatNumber(account.hiredJobCount)},
        {label: t('profile.openRequests'), value: formatNumber(account.openRequestCount)},
      ]}
    />
  );
};
