import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '~components/common';
import {spacing} from '~theme';
import {formatAmount, formatCurrency, formatPrice, joinFacts} from '~translations';

/** Returns a smaller text variant for a longer `amountText`, so that it fits its column. */
const getAmountVariant = amountText => {
  if (amountText.length <= 6) {
    return 'title';
  }
  return amountText.length <= 8 ? 'heading' : 'caption';
};

const PriceCell = ({offer, isBest}) => {
  const {t} = useTranslation();
  const amountText = formatAmount(offer.price);
  const color = isBest ? 'success' : 'text';

  return (
    <>
      <Text variant={getAmountVariant(amountText)} weight="bold" color={color}>
        {amountText}
      </Text>
      <Text variant="badge" weight="medium" color={color} numberOfLines={1} style={styles.currency}>
        {joinFacts(formatCurrency(offer.currency), isBest && t('comparison.lowest'))}
      </Text>
    </>
  );
};

/** @returns {import('./ComparisonTable').ComparisonRow} */
export const createPriceRow = label => ({
  label,
  isTall: true,
  getText: offer => formatPrice(offer.price, offer.currency),
  getScore: offer => offer.price,
  Cell: PriceCell,
});

const styles = StyleSheet.create({currency: {marginTop: -spacing.xs}});
