import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, bodyStyle, Button, FullScreenModal, Screen} from '~components/common';
import {TextField} from '~components/forms';
import {usePlatform} from '~context/PlatformContext';
import {formatCoordinates, parseCoordinates} from '~utils/coordinates';
import {CurrentLocationButton} from './CurrentLocationButton';
import {DraggablePinMap} from './MapCanvas';

/** Sets a location by dragging the map, by GPS, or by typing or pasting a coordinate pair. */
export const LocationPicker = ({location, defaultCenter, onConfirm, onClose}) => {
  const {t} = useTranslation();
  const hasMap = Boolean(usePlatform().MapView);
  const [center, setCenter] = useState(location ?? defaultCenter);
  // The field starts empty, so that `defaultCenter` is never confirmed by accident.
  const form = useForm({defaultValues: {coordinates: location ? formatCoordinates(location) : ''}});

  const movePin = coordinates => {
    setCenter(coordinates);
    form.setValue('coordinates', formatCoordinates(coordinates), {shouldValidate: true});
  };

  const changeText = text => {
    const coordinates = parseCoordinates(text);
    form.setValue('coordinates', text, {shouldValidate: coordinates !== null});
    setCenter(coordinates ?? center);
  };

  const validateText = text => {
    if (parseCoordinates(text)) {
      return undefined;
    }
    return hasMap && text === '' ? t('location.dragHint') : t('validation.coordinates');
  };

  const confirmLocation = form.handleSubmit(values =>
    onConfirm(parseCoordinates(values.coordinates)),
  );

  return (
    <FullScreenModal onClose={onClose}>
      <FormProvider {...form}>
        <Screen
          title={t('location.pickerTitle')}
          onBack={onClose}
          footer={<Button label={t('location.confirm')} onPress={() => confirmLocation()} />}>
          <View style={bodyStyle}>
            <TextField
              name="coordinates"
              label={t('location.coordinates')}
              hint={hasMap ? t('location.dragHint') : null}
              hintIcon="gesture-swipe"
              placeholder={t('location.coordinatesPlaceholder')}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              validate={validateText}
              onChangeText={changeText}
            />
            <DraggablePinMap center={center} onCenterChange={movePin} />
            {!hasMap && <Banner icon="map-outline" message={t('location.noMap')} />}
            <CurrentLocationButton variant="outline" onLocate={movePin} />
          </View>
        </Screen>
      </FormProvider>
    </FullScreenModal>
  );
};
