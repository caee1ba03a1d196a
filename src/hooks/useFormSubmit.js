import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {selectHasNetwork} from '~redux/connectivitySlice';
import {AppError} from '~utils/AppError';
import {useAsyncAction} from './useAsyncAction';

/**
 * Checks connectivity, validates `form`, then awaits `submitValues(values)`. `onSuccess` receives
 * the result, unless the user has left the screen meanwhile.
 */
export const useFormSubmit = (form, submitValues, onSuccess) => {
  const navigation = useNavigation();
  const hasNetwork = useSelector(selectHasNetwork);

  const handleValidValues = async values => {
    Keyboard.dismiss();
    const result = await submitValues(values);
    if (onSuccess && navigation.isFocused()) {
      onSuccess(result);
    }
  };

  const {runAction, isPending, error} = useAsyncAction(async () => {
    if (!hasNetwork) {
      throw new AppError('offline');
    }
    await form.handleSubmit(handleValidValues)();
  });

  const isOutdatedError = hasNetwork && error?.code === 'offline';
  return {submitForm: runAction, isSubmitting: isPending, error: isOutdatedError ? null : error};
};
