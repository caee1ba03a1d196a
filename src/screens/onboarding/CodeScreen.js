import {useState} from 'react';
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
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const {runAction, error} = useAsyncAction(sendRequest => sendRequest());

  const submitCode = enteredCode =>
    runAction(() => verifyCode({phone, code: enteredCode}).unwrap());

  const resendCode = async () => {
    await requestCode(phone).unwrap();
    setCode('');
    setResendCount(resendCount + 1);
    dispatch(showToast({title: t('signIn.codeResent')}));
  };

  const hasCompleteCode = code.length === CODE_LENGTH;
  const isRetry = hasCompleteCode && (error?.code === 'network_error' || error?.status >= 500);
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
      {/* A new code empties the cells and restarts the countdown. */}
      <ScrollBody key={resendCount}>
        <StepIntro
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage', {phone: formatPhone(phone)})}
        />
        <CodeInput onChange={setCode} onFilled={submitCode} />
        <ErrorBanner error={error} />
        <ResendButton isBusy={resending.isLoading} onPress={() => runAction(resendCode)} />
      </ScrollBody>
    </Screen>
  );
};
