import {Card, Icon, IconLabel, Section, Touchable} from '~components/common';
import {PriceBreakdown, ProviderHeading} from '~components/comparison';
import {PostNote} from '~components/posts';
import {Contact} from './Contact';

/** The hired pro or accepted shop. The contact loads without waiting for `offer`. */
export const ChosenOffer = ({offer, target, price, currency, texts, onOpenProvider}) => (
  <>
    <Section title={texts.title}>
      <Card>
        {offer && onOpenProvider && (
          <Touchable onPress={onOpenProvider}>
            <ProviderHeading
              offer={offer}
              trailing={<Icon name="chevron-right" color="textSecondary" />}
            />
          </Touchable>
        )}
        {offer && !onOpenProvider && <ProviderHeading offer={offer} />}
        <Contact target={target} />
        {offer && <PostNote record={offer} text={offer.note} />}
        <IconLabel icon="lock-open-variant-outline" label={texts.privacyMessage} />
      </Card>
    </Section>
    <PriceBreakdown price={price} currency={currency} totalLabel={texts.totalLabel} />
  </>
);
