import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, NoCommissionBanner} from '~components/common';
import {validateAmount} from '~components/forms';
import {selectMarket} from '~redux/marketSlice';
import {formatPrice} from '~translations';
import {readNumber} from '~utils/numbers';

/** Returns the form's `price` as it will be sent, or null while it is invalid. */
const useFormattedPrice = () => {
  const text = useWatch({name: 'price'});
  const {currency, currencyDecimals} = useSelector(selectMarket);
  const errorMessage = validateAmount(text, {decimalCount: currencyDecimals});
  return errorMessage ? null : formatPrice(readNumber(text), currency);
};

export const EarningsBanner = () => {
  const {t} = useTranslation();
  const price = useFormattedPrice();
  return (
    <NoCommissionBanner message={price ? t('promise.youKeep', {price}) : t('promise.youKeepAll')} />
  );
};

/** The label includes the parsed `price`, so the user can check it against the typed text. */
export const SendPriceButton = ({label, ...buttonProps}) => {
  const {t} = useTranslation();
  const price = useFormattedPrice();
  return (
    <Button
      label={price ? t('offers.sendPrice', {price}) : label}
      isDisabled={!price}
      {...buttonProps}
    />
  );
};
