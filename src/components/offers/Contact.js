import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  IconLabel,
  IconTile,
  Row,
  SectionPlaceholder,
  Text,
  UserText,
} from '~components/common';
import {PinMap} from '~components/location';
import {useLinks} from '~hooks/useLinks';
import {useRefetchOnFocus} from '~hooks/useRefetchOnFocus';
import {useGetContactQuery} from '~services/contactsApi';
import {spacing} from '~theme';
import {formatPhone, isolateLeftToRight} from '~translations';
import {formatCoordinates} from '~utils/coordinates';

/** @param {{contact: import('~services/generated/apiSchema').ContactReveal}} props */
const ContactAddress = ({contact, location}) => (
  <Row gap="md" style={styles.address}>
    <IconTile icon="map-marker-outline" />
    <Column isFlexible>
      <UserText weight="semibold">{contact.name}</UserText>
      <UserText selectable>{contact.addressText}</UserText>
      <Text selectable variant="caption" color="textSecondary">
        {isolateLeftToRight(formatCoordinates(location))}
      </Text>
    </Column>
  </Row>
);

/**
 * The other party's phone and, for the hired pro or accepted shop, the exact address.
 *
 * @param {{target: {jobId: string} | {requestId: string}}} props
 */
export const Contact = ({target, hasMap = false}) => {
  const {t} = useTranslation();
  const {openPhoneCall, openDirections} = useLinks();
  const contactQuery = useGetContactQuery(target);
  useRefetchOnFocus(contactQuery);
  const contact = contactQuery.currentData;

  if (contact === undefined) {
    return <SectionPlaceholder query={contactQuery} lineCount={0} />;
  }
  if (contact === null) {
    return <IconLabel icon="lock-outline" label={t('contact.unavailable')} />;
  }
  const location = contact.addressText ? {lat: contact.exactLat, lng: contact.exactLng} : null;

  return (
    <Column gap="sm">
      {location && <ContactAddress contact={contact} location={location} />}
      {location && hasMap && <PinMap center={location} />}
      <Button
        variant="primary"
        icon="phone"
        label={t('contact.call', {phone: formatPhone(contact.phone)})}
        onPress={() => openPhoneCall(contact.phone)}
      />
      {location && (
        <Button
          variant="outline"
          icon="directions"
          label={t('contact.directions')}
          onPress={() => openDirections(location)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({address: {alignItems: 'flex-start', marginBottom: spacing.xs}});
