import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Column, IconLabel, Row} from '~components/common';
import {FieldFrame, useField} from '~components/forms';
import {selectMarket} from '~redux/marketSlice';
import {isolateLeftToRight} from '~translations';
import {formatCoordinates} from '~utils/coordinates';
import {CurrentLocationButton} from './CurrentLocationButton';
import {LocationPicker} from './LocationPicker';
import {PinMap} from './MapCanvas';

/** The required form field `location`. */
export const LocationField = ({label}) => {
  const {t} = useTranslation();
  const {mapLat, mapLng} = useSelector(selectMarket);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {value, onChange, errorMessage, frameRef} = useField({
    name: 'location',
    validate: location => (location ? undefined : t('validation.locationRequired')),
  });

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  const closePicker = () => setIsPickerOpen(false);

  const confirmLocation = location => {
    onChange(location);
    closePicker();
  };

  return (
    <FieldFrame ref={frameRef} label={label} errorMessage={errorMessage}>
      {value ? (
        <Column>
          <PinMap center={value} />
          <Row isSpread>
            <IconLabel
              icon="map-marker-outline"
              label={isolateLeftToRight(formatCoordinates(value))}
            />
            <Button isCompact variant="link" label={t('location.movePin')} onPress={openPicker} />
          </Row>
        </Column>
      ) : (
        <Column gap="sm">
          <CurrentLocationButton variant="primary" onLocate={onChange} onDeny={openPicker} />
          <Button
            variant="outline"
            icon="map-marker-outline"
            label={t('location.setPin')}
            onPress={openPicker}
          />
        </Column>
      )}
      {isPickerOpen && (
        <LocationPicker
          location={value}
          defaultCenter={{lat: mapLat, lng: mapLng}}
          onConfirm={confirmLocation}
          onClose={closePicker}
        />
      )}
    </FieldFrame>
  );
};
