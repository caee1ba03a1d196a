import {useSelector} from 'react-redux';
import {selectMarket} from '~redux/marketSlice';
import {formatCurrency} from '~translations';
import {TextField} from './TextField';
import {validateAmount} from './validation';

/** An amount in the market's currency. `validate` adds a rule for an otherwise valid amount. */
export const AmountField = ({isOptional, validate, ...textFieldProps}) => {
  const {currency, currencyDecimals} = useSelector(selectMarket);

  const validateText = (text, formValues) =>
    validateAmount(text, {decimalCount: currencyDecimals, isOptional}) ??
    validate?.(text, formValues);

  return (
    <TextField
      inputMode="decimal"
      prefix={formatCurrency(currency)}
      validate={validateText}
      {...textFieldProps}
    />
  );
};
