import {Children, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '~components/common';
import {spacing} from '~theme';
import {Thumbnail} from './Photo';
import {PhotoViewer} from './PhotoViewer';

/**
 * Thumbnails that open the viewer. `renderAccessory(photo)` adds controls to a photo's cell, and each
 * child becomes one more cell.
 */
export const PhotoGrid = ({
  photos,
  columnCount,
  visibleCount = photos.length,
  aspectRatio = 1,
  renderAccessory,
  children,
}) => {
  const {t} = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  // Rounded down, since a row that adds up to more than 100% wraps.
  const cellStyle = [styles.cell, {width: `${Math.floor(10_000 / columnCount) / 100}%`}];

  return (
    <View style={styles.grid}>
      {photos.slice(0, visibleCount).map((photo, index) => (
        <View key={photo.id ?? photo.fileName ?? photo.mediaKey} style={cellStyle}>
          <Touchable
            aria-label={t('media.photoPosition', {position: index + 1, total: photos.length})}
            onPress={() => setOpenIndex(index)}>
            <Thumbnail photo={photo} isFullSize={columnCount === 1} style={{aspectRatio}} />
          </Touchable>
          {renderAccessory?.(photo)}
        </View>
      ))}
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {gap: spacing.xs, padding: spacing.xs},
});
