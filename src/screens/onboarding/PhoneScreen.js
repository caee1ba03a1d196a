import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, Card} from '~components/common';
import {FormScreen, TextField} from '~components/forms';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {selectMarket} from '~redux/marketSlice';
import {useRequestCodeMutation} from '~services/accountApi';
import {useGetMarketQuery} from '~services/marketApi';
import {getExamplePhone, parsePhone} from '~utils/phoneNumbers';
import {StepIntro} from './components/StepIntro';

export const PhoneScreen = ({navigation}) => {
  const {t} = useTranslation();
  const market = useSelector(selectMarket);
  const marketQuery = useGetMarketQuery();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({defaultValues: {phone: ''}});

  const sendCode = async values => {
    const {country} = market ?? (await marketQuery.refetch().unwrap());
    const phone = parsePhone(values.phone, country);
    if (!phone) {
      form.setError('phone', {message: t('validation.phone')}, {shouldFocus: true});
      return;
    }
    // The next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    await requestCode(phone).unwrap();
    navigation.navigate('Code', {phone});
  };
  const {runAction, isPending, error} = useAsyncAction(() => form.handleSubmit(sendCode)());

  return (
    <FormScreen
      title={t('signIn.title')}
      form={form}
      submission={{submitForm: runAction, isSubmitting: isPending, error}}
      submitLabel={error ? t('common.tryAgain') : t('signIn.sendCode')}>
      <StepIntro title={t('signIn.phoneTitle')} message={t('signIn.phoneMessage')} />
      <Card>
        <TextField
          autoFocus
          name="phone"
          variant="title"
          label={t('signIn.phone')}
          placeholder={market ? getExamplePhone(market.country) : undefined}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={runAction}
        />
      </Card>
      <Banner icon="shield-lock-outline" message={t('signIn.phonePrivacy')} />
    </FormScreen>
  );
};
