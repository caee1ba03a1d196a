import {memo} from 'react';
import {Card, Row, Stars, Text, UserText} from '~components/common';
import {formatName, formatRelativeTime} from '~translations';

/** @param {{review: import('~services/generated/apiSchema').PublicReview}} props */
export const ProReviewCard = memo(({review}) => (
  <Card>
    <Row>
      <Row isFlexible isWrapping>
        <UserText variant="label" weight="semibold">
          {formatName(review.clientName)}
        </UserText>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(review.createdAt)}
        </Text>
      </Row>
      <Stars starCount={review.stars} />
    </Row>
    {Boolean(review.comment) && <UserText color="textSecondary">{review.comment}</UserText>}
  </Card>
));
