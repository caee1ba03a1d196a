import {useTranslation} from 'react-i18next';
import {Card, Divider, FeatureRow} from '~components/common';
import {formatPrice} from '~translations';
import {Contact} from './Contact';

/** Tells a pro or shop that its offer was chosen, and shows where to go and whom to call. */
export const WonContactCard = ({title, target, price, currency}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <FeatureRow
        icon="handshake-outline"
        tone="success"
        title={title}
        message={t('promise.youKeep', {price: formatPrice(price, currency)})}
      />
      <Divider />
      <Contact hasMap target={target} />
    </Card>
  );
};
