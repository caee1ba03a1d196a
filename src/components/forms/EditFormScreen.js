import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {Confirmation, Sheet} from '~components/common';
import {useFormSubmit} from '~hooks/useFormSubmit';
import {useMediaUpload} from '~hooks/useMediaUpload';
import {showToast} from '~redux/toastSlice';
import {FormScreen} from './FormScreen';

const UnsavedChangesGuard = ({isSavedRef}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDirty} = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);
  const keepEditing = () => setBlockedAction(null);

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Sheet isVisible={blockedAction !== null} onClose={keepEditing}>
      <Confirmation
        isDestructive
        title={t('forms.discardTitle')}
        message={t('forms.discardMessage')}
        confirmLabel={t('forms.discard')}
        cancelLabel={t('forms.keepEditing')}
        onConfirm={discardChanges}
        onCancel={keepEditing}
      />
    </Sheet>
  );
};

/**
 * A form that edits a stored record. It uploads new attachments, awaits `onSave(values, mediaKeys)`
 * and navigates back. Navigating away with unsaved changes requires a confirmation.
 */
export const EditFormScreen = ({title, form, onSave, children}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sendWithMedia = useMediaUpload(form);
  const isSavedRef = useRef(false);

  const saveValues = async values => {
    await sendWithMedia(mediaKeys => onSave(values, mediaKeys));
    isSavedRef.current = true;
    dispatch(showToast({title: t('forms.saved')}));
  };
  const submission = useFormSubmit(form, saveValues, () => navigation.goBack());

  return (
    <FormScreen title={title} form={form} submission={submission} submitLabel={t('forms.save')}>
      {children}
      <UnsavedChangesGuard isSavedRef={isSavedRef} />
    </FormScreen>
  );
};
