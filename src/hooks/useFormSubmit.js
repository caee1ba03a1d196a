import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasNetwork} from '~redux/connectivitySlice';
import {showToast} from '~redux/toastSlice';
import {formatError} from '~translations';
import {AppError} from '~utils/AppError';
import {useAsyncAction} from './useAsyncAction';

/**
 * Checks connectivity, validates `form`, then awaits `submitValues(values)`. `onSuccess` receives
 * the result, unless the user has left the screen meanwhile. A failure is then shown in a toast.
 */
export const useFormSubmit = (form, submitValues, onSuccess) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasNetwork = useSelector(selectHasNetwork);

  const handleValidValues = async values => {
    Keyboard.dismiss();
    const result = await submitValues(values);
    if (onSuccess && navigation.isFocused()) {
      onSuccess(result);
    }
  };

  const showErrorToastIfUnfocused = submitError => {
    // An `unauthorized` error belongs to a session that has ended.
    if (!navigation.isFocused() && submitError.code !== 'unauthorized') {
      const body = formatError(submitError);
      dispatch(
        showToast({title: t('forms.sendFailed'), body, icon: 'alert-outline', tone: 'danger'}),
      );
    }
  };

  const {runAction, isPending, error} = useAsyncAction(async () => {
    if (!hasNetwork) {
      throw new AppError('offline');
    }
    try {
      await form.handleSubmit(handleValidValues)();
    } catch (submitError) {
      showErrorToastIfUnfocused(submitError);
      throw submitError;
    }
  });

  const isOutdatedError = hasNetwork && error?.code === 'offline';
  return {submitForm: runAction, isSubmitting: isPending, error: isOutdatedError ? null : error};
};
