import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Button,
  Card,
  Column,
  Confirmation,
  Row,
  Sheet,
  StatusBadge,
  Text,
} from '~components/common';
import {PostNote} from '~components/posts';
import {showToast} from '~redux/toastSlice';
import {formatPrice} from '~translations';

/** @import {QuoteDetails, ReplyDetails} from '~services/generated/apiSchema' */

/**
 * A pro's quote or a shop's reply on the post's screen, with the action to withdraw it.
 *
 * @param {{offer: QuoteDetails | ReplyDetails}} props
 */
export const OwnOfferSection = ({offer, price, status, terms, texts, onWithdraw}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const withdrawOffer = async () => {
    await onWithdraw();
    closeSheet();
    dispatch(showToast({title: texts.withdrawnMessage}));
  };

  return (
    <Card>
      <Row>
        <Column accessible isFlexible>
          <Text variant="caption" color="textSecondary">
            {texts.title}
          </Text>
          <Text variant="title">{formatPrice(price, offer.currency)}</Text>
          <Text variant="caption" color="textSecondary">
            {terms}
          </Text>
        </Column>
        <StatusBadge status={status} />
      </Row>
      <PostNote record={offer} text={offer.note} />
      {offer.status === 'sent' && (
        <Button
          isCompact
          variant="outline"
          label={texts.withdrawLabel}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isVisible={isSheetOpen} onClose={closeSheet}>
        <Confirmation
          isDestructive
          title={t('offers.withdrawTitle')}
          message={t('offers.withdrawMessage')}
          confirmLabel={t('offers.withdraw')}
          cancelLabel={t('common.keep')}
          onConfirm={withdrawOffer}
          onCancel={closeSheet}
        />
      </Sheet>
    </Card>
  );
};
