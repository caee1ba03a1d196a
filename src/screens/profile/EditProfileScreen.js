import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Section} from '~components/common';
import {EditFormScreen} from '~components/forms';
import {selectAccount} from '~redux/sessionSlice';
import {useSaveProfileMutation} from '~services/accountApi';
import {PROFILE_SECTIONS} from './components/ProfileSections';
import {buildProfileBody, getProfileValues} from './profileForm';

/** The optional route parameter `sectionName` limits the form to one section. */
export const EditProfileScreen = ({route}) => {
  const sectionName = route.params?.sectionName;
  const {t} = useTranslation();
  const account = useSelector(selectAccount);
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm({mode: 'onTouched', defaultValues: getProfileValues(account)});
  const sections = PROFILE_SECTIONS[account.role].filter(
    section => !sectionName || section.name === sectionName,
  );

  const saveValues = (values, mediaKeys) =>
    saveProfile(buildProfileBody(values, mediaKeys)).unwrap();

  return (
    <EditFormScreen title={t('profile.edit')} form={form} onSave={saveValues}>
      {sections.map(({name, Fields}) => (
        <Section key={name} title={t(`profileSections.${name}.title`)}>
          <Fields role={account.role} />
        </Section>
      ))}
    </EditFormScreen>
  );
};
