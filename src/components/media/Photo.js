import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '~components/common';
import {usePlatform} from '~context/PlatformContext';
import {createStyles} from '~context/ThemeContext';
import {useMediaSource} from '~hooks/useMediaSource';
import {selectRefetchRequestCount} from '~redux/connectivitySlice';
import {radii, sizes} from '~theme';

/** Fills its parent with `photo`. A failed download is repeated on the next refetch. */
export const PhotoLayer = ({photo, isThumbnail, resizeMode = 'cover'}) => {
  const {AuthenticatedImage} = usePlatform();
  const source = useMediaSource(photo, {isThumbnail});
  const refetchRequestCount = useSelector(selectRefetchRequestCount);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => setHasFailed(false), [refetchRequestCount, source]);

  if (hasFailed) {
    return null;
  }
  return (
    <AuthenticatedImage
      {...source}
      resizeMode={resizeMode}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
};

/** Square unless `style` sets another aspect ratio. `isFullSize` loads the full photo over it. */
export const Thumbnail = ({photo, isFullSize = false, style}) => {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, style]}>
      <Icon name="image-outline" size={sizes.iconLarge} color="inputBorder" />
      <PhotoLayer isThumbnail photo={photo} />
      {isFullSize && <PhotoLayer photo={photo} />}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  thumbnail: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: colors.surfaceTint,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
