import {useTranslation} from 'react-i18next';
import {Card, Divider, FeatureRow} from '~components/common';
import {formatPrice} from '~translations';
import {Contact} from './Contact';

/** The agreed price and the post owner's address and phone, for the hired pro or accepted shop. */
export const OwnerContactCard = ({title, target, price, currency}) => {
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
