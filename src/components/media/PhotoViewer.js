import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gallery} from 'react-native-zoom-toolkit';
import {Text} from '~components/common';
import {getLanguageDirection, isolateText} from '~translations';
import {MediaModal} from './MediaModal';
import {PhotoLayer} from './Photo';

/** Full-screen photos with swipe, pinch and double-tap zoom. */
export const PhotoViewer = ({photos, initialIndex, onClose}) => {
  const {t} = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState(null);
  const caption = photos[index]?.caption;

  // The cached thumbnail shows until the full photo has loaded over it.
  const renderPhoto = useCallback(
    photo => (
      <View style={pageSize}>
        <PhotoLayer isThumbnail photo={photo} resizeMode="contain" />
        <PhotoLayer photo={photo} resizeMode="contain" />
      </View>
    ),
    [pageSize],
  );

  const measurePage = ({nativeEvent: {layout}}) =>
    setPageSize({width: layout.width, height: layout.height});

  return (
    <MediaModal
      title={t('media.photoPosition', {position: index + 1, total: photos.length})}
      onClose={onClose}
      footer={
        caption ? (
          <Text isCentered color="onBrand">
            {isolateText(caption)}
          </Text>
        ) : null
      }>
      <View onLayout={measurePage} style={StyleSheet.absoluteFill}>
        {pageSize && (
          <Gallery
            data={photos}
            initialIndex={initialIndex}
            rtl={getLanguageDirection() === 'rtl'}
            renderItem={renderPhoto}
            onIndexChange={setIndex}
          />
        )}
      </View>
    </MediaModal>
  );
};
