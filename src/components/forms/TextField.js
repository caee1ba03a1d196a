import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, IconLabel} from '~components/common';
import {selectMarket} from '~redux/marketSlice';
import {containsPhone} from '~utils/phoneNumbers';
import {countCharacters} from '~utils/text';
import {FieldFrame} from './FieldFrame';
import {TextBox} from './TextBox';
import {useField} from './useField';
import {validateLength} from './validation';

// The fraction of `maxLength` from which every field shows its character count.
const COUNTER_THRESHOLD = 0.75;

/**
 * A labelled text input. Text beyond `maxLength` fails validation and is never truncated.
 * `isPublic` marks text that other users read before a hire, and warns if it holds a phone number.
 */
export const TextField = ({
  name,
  label,
  note,
  hint,
  hintIcon = 'information-outline',
  minLength,
  maxLength,
  validate = text => validateLength(text, {minLength, maxLength}),
  deps,
  hasCounter = false,
  isPublic = false,
  nextFieldName,
  style,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const {setFocus} = useFormContext();
  const market = useSelector(selectMarket);
  const field = useField({name, validate, deps});

  const length = countCharacters(field.value);
  const isCounterVisible = hasCounter || length > maxLength * COUNTER_THRESHOLD;
  const returnKeyProps = nextFieldName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextFieldName),
      }
    : {returnKeyType: inputProps.multiline ? 'default' : 'done'};

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      note={isCounterVisible ? t('format.fraction', {value: length, max: maxLength}) : note}
      errorMessage={field.errorMessage}
      style={style}>
      <TextBox field={field} label={label} {...returnKeyProps} {...inputProps} />
      {hint && !field.errorMessage && <IconLabel icon={hintIcon} label={hint} />}
      {isPublic && containsPhone(field.value, market.country) && (
        <Banner tone="accent" icon="phone-alert-outline" message={t('validation.phoneInText')} />
      )}
    </FieldFrame>
  );
};
