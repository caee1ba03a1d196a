import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Column, Icon, Row, Text, UserText} from '~components/common';
import {sizes} from '~theme';
import {formatName} from '~translations';

/**
 * The pro or shop that sent `offer`, with `offer.terms` in one line.
 *
 * @param {{offer: import('./ComparisonTable').Offer}} props
 */
export const ProviderHeading = ({offer, trailing}) => {
  const {t} = useTranslation();

  return (
    <Row gap="md">
      <Avatar userId={offer.providerId} name={offer.name} />
      <Column isFlexible>
        <Row gap="xs">
          <UserText variant="heading" numberOfLines={2}>
            {formatName(offer.name)}
          </UserText>
          {offer.isVerified && (
            <View accessible role="img" aria-label={t('pro.licenceVerified')}>
              <Icon name="check-decagram" size={sizes.iconSmall} color="success" />
            </View>
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {offer.terms}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
};
