import {useTranslation} from 'react-i18next';
import {Card, Divider, ValueRow} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {spacing} from '~theme';
import {formatCurrency, formatPrice} from '~translations';

export const PriceBreakdown = ({price, currency, totalLabel, isInSheet = false}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  // Arabic spells this zero out, because its digit is a dot that is easy to miss.
  const commission = t('format.zeroPrice', {currency: formatCurrency(currency)});

  return (
    <Card style={[styles.card, isInSheet && styles.cardInSheet]}>
      <ValueRow label={t('promise.quotedPrice')} value={formatPrice(price, currency)} />
      <ValueRow color="success" label={t('promise.commission')} value={commission} />
      <Divider />
      <ValueRow isTotal label={totalLabel} value={formatPrice(price, currency)} />
    </Card>
  );
};

const useStyles = createStyles(colors => ({
  card: {gap: spacing.sm},
  cardInSheet: {backgroundColor: colors.background},
}));
