import {useTranslation} from 'react-i18next';
import {Badge} from '~components/common';
import {formatList, formatNumber, formatRating, joinFacts} from '~translations';
import {IdentityCard} from './IdentityCard';

/** @param {{pro: import('~services/generated/apiSchema').PublicPro}} props */
export const ProIdentityCard = ({pro}) => {
  const {t} = useTranslation();
  const trades = formatList(pro.trades.map(trade => t(`trades.${trade}`)));
  const rating =
    pro.ratingCount > 0
      ? {value: formatRating(pro.ratingAvg), icon: 'star'}
      : {value: t('pro.new')};
  const badge = pro.verified ? (
    <Badge tone="success" icon="check-decagram" label={t('pro.licenceVerified')} />
  ) : (
    <Badge tone="accent" icon="clock-outline" label={t('pro.licencePending')} />
  );

  return (
    <IdentityCard
      userId={pro.id}
      name={pro.displayName}
      description={joinFacts(t(`proKinds.${pro.kind}`), trades)}
      badge={badge}
      statistics={[
        {label: t('pro.rating'), ...rating},
        {label: t('pro.reviews'), value: formatNumber(pro.ratingCount)},
        {label: t('pro.jobsDone'), value: formatNumber(pro.jobsDone)},
      ]}
    />
  );
};
