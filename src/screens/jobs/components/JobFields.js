import {useNavigation} from '@react-navigation/native';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Card, IconLabel, Section} from '~components/common';
import {ChoiceField, NoteField, TextField, TileGridField} from '~components/forms';
import {AddressFields} from '~components/location';
import {PhotosField, VoiceField} from '~components/media';
import {TRADE_ICONS} from '~config/catalog';
import {MAX_DESCRIPTION_LENGTH, MAX_PHOTO_COUNT, TITLE_LENGTH} from '~config/limits';
import {BudgetFields} from './BudgetFields';

const MaterialRequestBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setValue} = useFormContext();
  const trade = useWatch({name: 'trade'});

  const openRequestForm = () => {
    // This trade alone would remain as an unsent job draft.
    setValue('trade', null);
    navigation.replace('PostRequest');
  };

  return (
    trade === 'building_materials' && (
      <Banner
        tone="accent"
        icon="truck-outline"
        message={t('jobForm.materialsOffer')}
        actionLabel={t('jobForm.askShops')}
        onAction={openRequestForm}
      />
    )
  );
};

export const JobFields = ({isNewJob = false}) => {
  const {t} = useTranslation();
  const urgencyOptions = [
    {value: 'normal', label: t('jobForm.normal')},
    {value: 'urgent', label: t('job.urgent'), icon: 'flash'},
  ];

  return (
    <>
      <Section title={t('jobForm.tradeTitle')}>
        <TileGridField
          name="trade"
          icons={TRADE_ICONS}
          getLabel={trade => t(`trades.${trade}`)}
          requiredMessage={t('validation.tradeRequired')}
        />
        {isNewJob && <MaterialRequestBanner />}
      </Section>
      <Section title={t('jobForm.problemTitle')}>
        <Card>
          <TextField
            isPublic
            hasCounter
            name="title"
            label={t('jobForm.jobTitle')}
            placeholder={t('jobForm.titlePlaceholder')}
            minLength={TITLE_LENGTH.min}
            maxLength={TITLE_LENGTH.max}
          />
          <PhotosField label={t('media.photos')} maxCount={MAX_PHOTO_COUNT} />
          <VoiceField />
          <NoteField
            name="description"
            label={t('jobForm.description')}
            placeholder={t('jobForm.descriptionPlaceholder')}
            maxLength={MAX_DESCRIPTION_LENGTH}
          />
        </Card>
      </Section>
      <Section title={t('jobForm.budgetTitle')}>
        <Card>
          <BudgetFields />
          <IconLabel icon="eye-outline" label={t('jobForm.budgetHint')} />
          <ChoiceField name="urgency" label={t('jobForm.urgency')} options={urgencyOptions} />
        </Card>
      </Section>
      <Section title={t('jobForm.locationTitle')}>
        <AddressFields
          districtHint={t('jobForm.districtHint')}
          addressHint={t('jobForm.addressHint')}
          privacyMessage={t('jobForm.privacy')}
        />
      </Section>
    </>
  );
};
