import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Text} from '~components/common';
import {spacing} from '~theme';
import {formatDuration} from '~translations';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount, then offers to send another code. */
export const ResendButton = ({isBusy, onPress}) => {
  const {t} = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the app is in the background, so the countdown uses `Date.now()`.
    const deadline = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(Math.round((deadline - Date.now()) / 1000), 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds > 0) {
    return (
      <Text isCentered variant="label" color="textSecondary" style={styles.countdown}>
        {t('signIn.resendIn', {time: formatDuration(remainingSeconds)})}
      </Text>
    );
  }
  return (
    <Button isCompact variant="link" label={t('signIn.resend')} isBusy={isBusy} onPress={onPress} />
  );
};

const styles = StyleSheet.create({countdown: {paddingVertical: spacing.md}});
