import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  Row,
  StatusBadge,
  Text,
  Touchable,
  UserText,
} from '~components/common';
import {Thumbnail} from '~components/media';
import {useIsNarrowLayout} from '~hooks/useIsNarrowLayout';
import {sizes, spacing} from '~theme';
import {getPhotoAttachments} from '~utils/attachments';

/** @import {OwnerJob, OwnerRequest} from '~services/generated/apiSchema' */

/**
 * The owner's summary of a post. `children` are its details, initially hidden if `isCollapsible`.
 *
 * @param {{post: OwnerJob | OwnerRequest}} props
 */
export const CollapsiblePost = ({post, icon, title, subtitle, isCollapsible, footer, children}) => {
  const isNarrowLayout = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [coverPhoto] = getPhotoAttachments(post);
  const hasVisibleDetails = isExpanded || !isCollapsible;

  const cover =
    coverPhoto && !hasVisibleDetails ? (
      <Thumbnail photo={coverPhoto} style={styles.cover} />
    ) : (
      <IconTile icon={icon} />
    );

  const heading = (
    <Row gap="md">
      {!isNarrowLayout && cover}
      <Column isFlexible gap="xxs">
        <UserText variant="heading" numberOfLines={hasVisibleDetails ? undefined : 1}>
          {title}
        </UserText>
        <Row isWrapping style={styles.status}>
          <StatusBadge status={post.status} />
          <Text variant="caption" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        </Row>
      </Column>
      {isCollapsible && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
    </Row>
  );

  return (
    <Card style={!hasVisibleDetails && !footer && styles.collapsedCard}>
      {isCollapsible ? (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {footer}
      {hasVisibleDetails && <Divider />}
      {hasVisibleDetails && children}
    </Card>
  );
};

const styles = StyleSheet.create({
  collapsedCard: {paddingVertical: spacing.sm},
  cover: {width: sizes.touchTarget},
  status: {rowGap: spacing.xxs},
  subtitle: {flexShrink: 1},
});
