import {useTranslation} from 'react-i18next';
import {
  Card,
  CardHeading,
  Divider,
  Icon,
  IconTile,
  Row,
  StatusBadge,
  Text,
} from '~components/common';
import {formatPrice, formatRelativeTime, formatTimeLeft, joinFacts} from '~translations';

/** @import {OwnerJob, OwnerRequest} from '~services/generated/apiSchema' */

const PriceSummary = ({post, agreedPrice}) => {
  const {t} = useTranslation();
  const isOpen = post.status === 'open';
  const price = isOpen ? post.lowestPrice : agreedPrice;

  if (!price) {
    return (
      isOpen && (
        <Text variant="caption" color="textSecondary">
          {formatTimeLeft(post.expiresAt)}
        </Text>
      )
    );
  }
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {isOpen ? t('posts.lowestPrice') : t('posts.agreedPrice')}
      </Text>
      <Text variant="heading">{formatPrice(price, post.currency)}</Text>
    </>
  );
};

/**
 * A job or material request in its owner's list.
 *
 * @param {{post: OwnerJob | OwnerRequest}} props
 */
export const OwnPostCard = ({
  post,
  icon,
  title,
  category,
  offerCountLabel,
  agreedPrice,
  onPress,
}) => (
  <Card onPress={onPress}>
    <CardHeading
      leading={<IconTile icon={icon} />}
      title={title}
      titleLineCount={2}
      subtitle={joinFacts(category, formatRelativeTime(post.createdAt))}
      trailing={<StatusBadge status={post.status} />}
    />
    <Divider />
    <Row isSpread isWrapping>
      <Text weight="semibold">{offerCountLabel}</Text>
      <Row>
        <PriceSummary post={post} agreedPrice={agreedPrice} />
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Row>
  </Card>
);
