import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ErrorBanner, Screen, ScrollBody} from '~components/common';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {showToast} from '~redux/toastSlice';
import {useRequestCodeMutation, useVerifyCodeMutation} from '~services/accountApi';
import {formatPhone} from '~translations';
import {CODE_LENGTH, CodeInput} from './components/CodeInput';
import {ResendButton} from './components/ResendButton';
import {StepIntro} from './components/StepIntro';

export const CodeScreen = ({route}) => {
  const {phone} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  // Verifying and resending share one action, so they cannot overlap and have a single `error`.
  const {runAction, error} = useAsyncAction(sendRequest => sendRequest());

  const clearCode = () => inputRef.current?.setValue('');

  const sendCode = async enteredCode => {
    const result = await verifyCode({phone, code: enteredCode});
    // After a network or server error the code stays, for "Try again".
    if (result.error?.status < 500) {
      clearCode();
    }
    if (result.error) {
      throw result.error;
    }
  };

  const submitCode = enteredCode => runAction(() => sendCode(enteredCode));

  const resendCode = async () => {
    await requestCode(phone).unwrap();
    clearCode();
    setResendCount(resendCount + 1);
    dispatch(showToast({title: t('signIn.codeResent')}));
  };

  const hasCompleteCode = code.length === CODE_LENGTH;
  const isRetry = hasCompleteCode && error !== null;
  const footer = (
    <Button
      label={isRetry ? t('common.tryAgain') : t('signIn.verify')}
      isBusy={verification.isLoading}
      isDisabled={!hasCompleteCode}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen title={t('signIn.title')} footer={footer}>
      <ScrollBody>
        <StepIntro
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage', {phone: formatPhone(phone)})}
        />
        <CodeInput inputRef={inputRef} onChange={setCode} onFilled={submitCode} />
        <ErrorBanner error={error} />
        <ResendButton
          key={resendCount}
          isBusy={resending.isLoading}
          onPress={() => runAction(resendCode)}
        />
      </ScrollBody>
    </Screen>
  );
};
