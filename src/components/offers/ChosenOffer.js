import {Card, Icon, IconLabel, Section, Touchable} from '~components/common';
import {PriceBreakdown, ProviderHeading} from '~components/comparison';
import {PostNote} from '~components/posts';
import {Contact} from './Contact';

/**
 * The hired pro or accepted shop. The contact loads without waiting for `offer`.
 *
 * @param {{offer?: import('~components/comparison/ComparisonTable').Offer}} props
 */
export const ChosenOffer = ({offer, target, price, currency, texts, onOpenProvider}) => {
  const isProviderDeleted = offer?.name === null;
  const canOpenProvider = Boolean(onOpenProvider) && !isProviderDeleted;

  return (
    <>
      <Section title={texts.title}>
        <Card>
          {offer && canOpenProvider && (
            <Touchable onPress={onOpenProvider}>
              <ProviderHeading
                offer={offer}
                trailing={<Icon name="chevron-right" color="textSecondary" />}
              />
            </Touchable>
          )}
          {offer && !canOpenProvider && <ProviderHeading offer={offer} />}
          <Contact target={target} />
          {offer && <PostNote record={offer} text={offer.note} />}
          {!isProviderDeleted && (
            <IconLabel icon="lock-open-variant-outline" label={texts.privacyMessage} />
          )}
        </Card>
      </Section>
      <PriceBreakdown price={price} currency={currency} totalLabel={texts.totalLabel} />
    </>
  );
};
