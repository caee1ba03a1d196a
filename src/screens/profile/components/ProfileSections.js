import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Card, Divider} from '~components/common';
import {ChoiceField, FieldFrame, StepperField, TextField, TileGridField} from '~components/forms';
import {LocationField} from '~components/location';
import {PhotosField} from '~components/media';
import {PRO_KINDS, SHOP_CATEGORY_ICONS, TRADE_ICONS} from '~config/catalog';
import {MAX_NAME_LENGTH, RADIUS_KM_RANGE} from '~config/limits';
import {selectAccount} from '~redux/sessionSlice';
import {formatPhone} from '~translations';

const RADIUS_STEP_KM = 5;

const NameField = textFieldProps => (
  <TextField minLength={1} maxLength={MAX_NAME_LENGTH} autoCapitalize="words" {...textFieldProps} />
);

const DetailsFields = ({role}) => {
  const {t} = useTranslation();
  const {phone} = useSelector(selectAccount);
  const kindOptions = PRO_KINDS.map(kind => ({value: kind, label: t(`proKinds.${kind}`)}));

  return (
    <Card>
      {role === 'pro' && (
        <ChoiceField isDense name="kind" label={t('profileForm.kind')} options={kindOptions} />
      )}
      {role === 'shop' && (
        <NameField
          isPublic
          name="shopName"
          label={t('profileForm.shopName')}
          textContentType="organizationName"
          nextFieldName="displayName"
        />
      )}
      <NameField
        isPublic
        name="displayName"
        label={role === 'pro' ? t('profileForm.proName') : t('profileForm.name')}
        autoComplete="name"
      />
      <FieldFrame label={t('signIn.phone')} note={t('profileForm.phoneVerified')}>
        <Banner icon="lock-outline" message={formatPhone(phone)} />
      </FieldFrame>
    </Card>
  );
};

const TradesFields = () => {
  const {t} = useTranslation();
  return (
    <TileGridField
      isMultiple
      name="trades"
      icons={TRADE_ICONS}
      getLabel={trade => t(`trades.${trade}`)}
      requiredMessage={t('validation.chooseAtLeastOne')}
    />
  );
};

const CategoriesFields = () => {
  const {t} = useTranslation();
  return (
    <TileGridField
      isMultiple
      name="categories"
      icons={SHOP_CATEGORY_ICONS}
      getLabel={category => t(`shopCategories.${category}`)}
      requiredMessage={t('validation.chooseAtLeastOne')}
    />
  );
};

const AreaFields = ({role}) => {
  const {t} = useTranslation();
  return (
    <Card>
      {role !== 'client' && (
        <>
          <StepperField
            name="radiusKm"
            label={t('profileForm.radius')}
            range={RADIUS_KM_RANGE}
            step={RADIUS_STEP_KM}
          />
          <Divider />
        </>
      )}
      <LocationField label={t('profileForm.baseLocation')} />
      <Banner icon="shield-lock-outline" message={t('profileForm.locationPrivacy')} />
    </Card>
  );
};

const LicenceFields = () => {
  const {t} = useTranslation();
  const {pro} = useSelector(selectAccount);

  return (
    <Card>
      <NameField
        name="licenceNo"
        label={t('profileForm.licenceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotosField
        label={t('profileForm.licencePhoto')}
        maxCount={1}
        requiredMessage={t('validation.photoRequired')}
      />
      <Banner icon="shield-lock-outline" message={t('profileForm.licencePrivacy')} />
      {pro?.verified && (
        <Banner
          tone="accent"
          icon="alert-outline"
          message={t('profileForm.licenceChangeWarning')}
        />
      )}
    </Card>
  );
};

const DETAILS_SECTION = {name: 'details', Fields: DetailsFields};
const AREA_SECTION = {name: 'area', Fields: AreaFields};

/** Role Setup shows one section per step, and Edit Profile shows them together. */
export const PROFILE_SECTIONS = {
  client: [DETAILS_SECTION, {name: 'home', Fields: AreaFields}],
  pro: [
    DETAILS_SECTION,
    {name: 'trades', Fields: TradesFields},
    AREA_SECTION,
    {name: 'licence', Fields: LicenceFields},
  ],
  shop: [DETAILS_SECTION, {name: 'categories', Fields: CategoriesFields}, AREA_SECTION],
};
