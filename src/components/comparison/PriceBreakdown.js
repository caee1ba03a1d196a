import {useTranslation} from 'react-i18next';
import {Card, Divider, ValueRow} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {spacing} from '~theme';
import {formatPrice} from '~translations';

export const PriceBreakdown = ({price, currency, totalLabel, isInSheet = false}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Card style={[styles.card, isInSheet && styles.cardInSheet]}>
      <ValueRow label={t('promise.quotedPrice')} value={formatPrice(price, currency)} />
      <ValueRow color="success" label={t('promise.commission')} value={formatPrice(0, currency)} />
      <Divider />
      <ValueRow isTotal label={totalLabel} value={formatPrice(price, currency)} />
    </Card>
  );
};

const useStyles = createStyles(colors => ({
  card: {gap: spacing.sm},
  cardInSheet: {backgroundColor: colors.background},
}));
