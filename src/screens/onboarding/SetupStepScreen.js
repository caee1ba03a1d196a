import {useTranslation} from 'react-i18next';
import {FormScreen} from '~components/forms';
import {useFormSubmit} from '~hooks/useFormSubmit';
import {useMediaUpload} from '~hooks/useMediaUpload';
import {PROFILE_SECTIONS} from '~screens/profile/components/ProfileSections';
import {buildProfileBody} from '~screens/profile/profileForm';
import {useSaveProfileMutation} from '~services/accountApi';
import {StepIntro} from './components/StepIntro';

// The role choice is the first step.
const FIRST_SECTION_STEP_NUMBER = 2;

/** One section of the profile. The form validates only mounted fields, so later steps do not block it. */
export const SetupStepScreen = ({navigation, route, draft}) => {
  const {role, sectionIndex} = route.params;
  const {t} = useTranslation();
  const [saveProfile] = useSaveProfileMutation();
  const sendWithMedia = useMediaUpload(draft.form);
  const sections = PROFILE_SECTIONS[role];
  const {name, Fields} = sections[sectionIndex];
  const isLastStep = sectionIndex === sections.length - 1;

  const finishSetup = async values => {
    if (role !== 'pro') {
      // A licence photo from an abandoned pro setup must not be uploaded.
      draft.form.setValue('photos', []);
    }
    await sendWithMedia(mediaKeys => saveProfile(buildProfileBody(values, mediaKeys)).unwrap());
    draft.discardDraft();
  };
  const finalSubmission = useFormSubmit(draft.form, finishSetup);

  const openNextStep = draft.form.handleSubmit(() => {
    // A second tap must not push the step twice.
    if (navigation.isFocused()) {
      navigation.push('SetupStep', {role, sectionIndex: sectionIndex + 1});
    }
  });

  return (
    <FormScreen
      title={t('setup.title')}
      form={draft.form}
      submission={isLastStep ? finalSubmission : {submitForm: () => openNextStep()}}
      submitLabel={isLastStep ? t('setup.finish') : t('setup.continue')}>
      <StepIntro
        title={t(`profileSections.${name}.title`)}
        message={t(`profileSections.${name}.message`)}
        stepNumber={FIRST_SECTION_STEP_NUMBER + sectionIndex}
        stepCount={sections.length + 1}
      />
      <Fields role={role} />
    </FormScreen>
  );
};
