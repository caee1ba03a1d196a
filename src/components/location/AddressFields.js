import {useTranslation} from 'react-i18next';
import {Banner, Card} from '~components/common';
import {TextField} from '~components/forms';
import {MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH} from '~config/limits';
import {LocationField} from './LocationField';

/** The pin, district and address of a post. The three texts say who sees what. */
export const AddressFields = ({districtHint, addressHint, privacyMessage}) => {
  const {t} = useTranslation();

  return (
    <Card>
      <LocationField />
      <TextField
        isPublic
        name="district"
        label={t('location.district')}
        hint={districtHint}
        hintIcon="eye-outline"
        placeholder={t('location.districtPlaceholder')}
        minLength={1}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        textContentType="sublocality"
        nextFieldName="addressText"
      />
      <TextField
        name="addressText"
        label={t('location.address')}
        hint={addressHint}
        hintIcon="lock-outline"
        placeholder={t('location.addressPlaceholder')}
        minLength={1}
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
      />
      <Banner icon="shield-lock-outline" message={privacyMessage} />
    </Card>
  );
};
