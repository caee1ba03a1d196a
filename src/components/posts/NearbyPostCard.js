import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  Card,
  CardHeading,
  Column,
  Divider,
  IconLabel,
  IconTile,
  Row,
  Text,
  Touchable,
} from '~components/common';
import {spacing} from '~theme';
import {
  formatDistance,
  formatNumber,
  formatRelativeTime,
  i18n,
  isolateText,
  joinFacts,
} from '~translations';

/** @import {FeedJob, InboxRequest} from '~services/generated/apiSchema' */

/**
 * A job in a pro's feed or a request in a shop's inbox. `term` is the budget or the needed-by
 * date, as `{label, value}`. `sentLabel` replaces the offer button once the user has an offer.
 *
 * @param {{post: FeedJob | InboxRequest}} props
 */
export const NearbyPostCard = ({
  post,
  icon,
  title,
  category,
  badge,
  term,
  offerLabel,
  sentLabel,
  onOpen,
  onOffer,
}) => (
  <Card>
    <Touchable onPress={onOpen} style={styles.summary}>
      <CardHeading
        leading={<IconTile icon={icon} />}
        title={title}
        titleLineCount={2}
        subtitle={joinFacts(category, formatRelativeTime(post.createdAt))}
      />
      <Row>
        <Row isFlexible isWrapping>
          <IconLabel
            icon="map-marker-outline"
            label={joinFacts(isolateText(post.district), formatDistance(post.distanceKm))}
          />
          {post.photoCount > 0 && (
            <IconLabel
              collapsable={false}
              role="img"
              aria-label={i18n.t('media.photoCount', {count: post.photoCount})}
              icon="image-outline"
              label={formatNumber(post.photoCount)}
            />
          )}
        </Row>
        {badge}
      </Row>
    </Touchable>
    <Divider />
    <Row isSpread isWrapping>
      <Column accessible style={styles.term}>
        <Text variant="caption" color="textSecondary">
          {term.label}
        </Text>
        <Text variant="heading">{term.value}</Text>
      </Column>
      {sentLabel ? (
        <Badge tone="success" icon="check" label={sentLabel} />
      ) : (
        <Button isCompact variant="primary" label={offerLabel} onPress={onOffer} />
      )}
    </Row>
  </Card>
);

const styles = StyleSheet.create({summary: {gap: spacing.md}, term: {flexShrink: 1}});
