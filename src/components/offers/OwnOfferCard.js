import {
  Card,
  CardHeading,
  Divider,
  IconTile,
  Row,
  StatusBadge,
  Text,
  Touchable,
} from '~components/common';
import {formatPrice, formatRelativeTime, isolateText, joinFacts} from '~translations';
import {Contact} from './Contact';

/** @import {QuoteWithJob, ReplyWithRequest} from '~services/generated/apiSchema' */

/**
 * A quote or reply in its sender's list. `contactTarget` adds the address and phone.
 *
 * @param {{offer: QuoteWithJob | ReplyWithRequest}} props
 */
export const OwnOfferCard = ({
  offer,
  icon,
  title,
  district,
  status,
  terms,
  price,
  contactTarget,
  onPress,
}) => (
  <Card>
    <Touchable onPress={onPress}>
      <CardHeading
        leading={<IconTile icon={icon} />}
        title={title}
        titleLineCount={2}
        subtitle={joinFacts(isolateText(district), formatRelativeTime(offer.createdAt))}
        trailing={<StatusBadge status={status} />}
      />
    </Touchable>
    <Divider />
    <Row accessible isSpread isWrapping gap="xs">
      <Text variant="heading">{formatPrice(price, offer.currency)}</Text>
      <Text variant="caption" color="textSecondary">
        {terms}
      </Text>
    </Row>
    {contactTarget && <Divider />}
    {contactTarget && <Contact target={contactTarget} />}
  </Card>
);
