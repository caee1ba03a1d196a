import {useTranslation} from 'react-i18next';
import {Card, Divider, IconLabel, Section} from '~components/common';
import {DateField} from '~components/forms';
import {AddressFields} from '~components/location';
import {PhotosField} from '~components/media';
import {MAX_PHOTO_COUNT} from '~config/limits';
import {ItemFields} from './ItemFields';

export const RequestFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <Section title={t('requestForm.itemsTitle')}>
        <ItemFields />
      </Section>
      <Section title={t('requestForm.detailsTitle')}>
        <Card>
          <DateField name="neededBy" label={t('request.neededBy')} />
          <Divider />
          <PhotosField label={t('media.photos')} maxCount={MAX_PHOTO_COUNT} />
          <IconLabel icon="information-outline" label={t('requestForm.photosHint')} />
        </Card>
      </Section>
      <Section title={t('requestForm.locationTitle')}>
        <AddressFields
          districtHint={t('requestForm.districtHint')}
          addressHint={t('requestForm.addressHint')}
          privacyMessage={t('requestForm.privacy')}
        />
      </Section>
    </>
  );
};
