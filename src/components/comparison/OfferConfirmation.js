import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorBanner, IconLabel, SheetTitle} from '~components/common';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {PriceBreakdown} from './PriceBreakdown';
import {ProviderHeading} from './ProviderHeading';

/**
 * Sheet content that confirms a hire or an acceptance. `unavailableCode` is the error code that the
 * server would return, if the cached data already shows that `offer` is unavailable. `isChosen` is
 * true if it shows that `offer` is the hired or accepted one.
 *
 * @param {{offer: import('./ComparisonTable').Offer}} props
 */
export const OfferConfirmation = ({
  offer,
  texts,
  unavailableCode,
  isChosen,
  onConfirm,
  onClose,
}) => {
  const {t} = useTranslation();
  const {runAction, isPending, error} = useAsyncAction(onConfirm);

  // While the request is pending, a changed status can be the result of this confirmation.
  const knownError = unavailableCode && !isPending ? {code: unavailableCode} : null;
  const isUnavailable = Boolean(knownError) || error?.status === 409;

  // The confirmation took effect, and only its response was lost.
  const hasSucceeded = isChosen && error?.code === 'network_error';
  useEffect(() => {
    if (hasSucceeded) {
      onClose();
    }
  }, [hasSucceeded, onClose]);

  return (
    <>
      <SheetTitle>{texts.title}</SheetTitle>
      <ProviderHeading offer={offer} />
      {isUnavailable ? (
        <>
          <ErrorBanner error={knownError ?? error} />
          <Button variant="primary" label={t('comparison.seeLatest')} onPress={onClose} />
        </>
      ) : (
        <>
          <PriceBreakdown
            isInSheet
            price={offer.price}
            currency={offer.currency}
            totalLabel={texts.totalLabel}
          />
          <IconLabel icon="shield-lock-outline" label={texts.privacyMessage} />
          {texts.declineMessage && (
            <IconLabel icon="tag-remove-outline" label={texts.declineMessage} />
          )}
          <ErrorBanner error={error} />
          <Button label={texts.confirmLabel} isBusy={isPending} onPress={runAction} />
          <Button variant="outline" label={t('common.notYet')} onPress={onClose} />
        </>
      )}
    </>
  );
};
