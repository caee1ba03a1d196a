import {useTranslation} from 'react-i18next';
import {Column, Icon, Row, Text, UserText} from '~components/common';

/** @import {OwnerJob, OwnerRequest} from '~services/generated/apiSchema' */

const AddressLine = ({icon, label, text}) => (
  <Row accessible gap="md">
    <Icon name={icon} color="textSecondary" />
    <Column isFlexible>
      <UserText variant="label">{text}</UserText>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  </Row>
);

/**
 * The owner's view of a post's public district and private address.
 *
 * @param {{post: OwnerJob | OwnerRequest}} props
 */
export const PostAddress = ({post}) => {
  const {t} = useTranslation();
  return (
    <>
      <AddressLine icon="eye-outline" label={t('posts.publicDistrict')} text={post.district} />
      <AddressLine icon="lock-outline" label={t('posts.privateAddress')} text={post.addressText} />
    </>
  );
};
