import {StyleSheet} from 'react-native';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {spacing} from '~theme';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {SheetTitle} from './Sheet';
import {StaleRecordNotice} from './StaleRecordNotice';
import {Text} from './Text';

/** Sheet content that names a consequence. A rejection of `onConfirm` is shown above the buttons. */
export const Confirmation = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}) => {
  const {runAction, isPending, error} = useAsyncAction(onConfirm);

  // The record has changed, possibly through an attempt whose response was lost, so neither choice
  // applies any longer.
  if (error?.status === 404 || error?.status === 409) {
    return <StaleRecordNotice title={title} error={error} onClose={onCancel} />;
  }

  return (
    <>
      <SheetTitle>{title}</SheetTitle>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <ErrorBanner error={error} />
      <Button
        variant={isDestructive ? 'danger' : 'accent'}
        label={confirmLabel}
        isBusy={isPending}
        onPress={() => runAction()}
      />
      <Button variant="outline" label={cancelLabel} onPress={onCancel} />
    </>
  );
};

const styles = StyleSheet.create({message: {marginBottom: spacing.sm}});
