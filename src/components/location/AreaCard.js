import {useTranslation} from 'react-i18next';
import {Card, Column, IconLabel, Text} from '~components/common';
import {formatDistance, isolateLeftToRight, isolateText, joinFacts} from '~translations';
import {AreaMap} from './MapCanvas';

/** @import {FeedJob, InboxRequest} from '~services/generated/apiSchema' */

/**
 * The approximate location of a job or material request, as pros and shops see it.
 *
 * @param {{post: FeedJob | InboxRequest}} props
 */
export const AreaCard = ({post, privacyMessage}) => {
  const {t} = useTranslation();
  const {approxLat, approxLng, district, distanceKm} = post;
  const coordinates = isolateLeftToRight(`${approxLat.toFixed(2)}, ${approxLng.toFixed(2)}`);

  return (
    <Card>
      <Column>
        <Text variant="heading">
          {joinFacts(isolateText(district), formatDistance(distanceKm))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('location.approximateArea', {coordinates})}
        </Text>
      </Column>
      <AreaMap center={{lat: approxLat, lng: approxLng}} />
      {post.status === 'open' && <IconLabel icon="lock-outline" label={privacyMessage} />}
    </Card>
  );
};
