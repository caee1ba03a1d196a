import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {LANGUAGES} from '~config/languages';
import {applyLanguage} from '~redux/preferencesSlice';
import {ChipGroup} from './ChipGroup';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, {name}]) => ({value, label: name}));

export const LanguagePicker = () => {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  return (
    <ChipGroup
      isGrid
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={language => dispatch(applyLanguage(language))}
    />
  );
};
