import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ErrorBanner, Touchable} from '~components/common';
import {usePlatform} from '~context/PlatformContext';
import {createStyles, useColors} from '~context/ThemeContext';
import {useAppStateListener} from '~hooks/useAppStateListener';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {radii, spacing} from '~theme';
import {AppError, assignErrorCode} from '~utils/AppError';
import {MediaModal} from './MediaModal';

const SHUTTER_SIZE = 60;

export const CameraCapture = ({onCapture, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {CameraView} = usePlatform();
  const cameraRef = useRef(null);
  const [isAppActive, setIsAppActive] = useState(true);
  const [cameraError, setCameraError] = useState(null);
  useAppStateListener(setIsAppActive);

  const capture = useAsyncAction(async () => {
    const uri = await assignErrorCode(cameraRef.current.capturePhoto(), 'camera_failed');
    await onCapture(uri);
    onClose();
  });

  const footer = (
    <>
      <ErrorBanner error={capture.error ?? cameraError} />
      <Touchable
        aria-label={t('media.takePhoto')}
        onPress={capture.runAction}
        style={styles.shutterRing}>
        <View style={styles.shutter}>
          {capture.isPending && <ActivityIndicator color={colors.onAccent} />}
        </View>
      </Touchable>
    </>
  );

  return (
    <MediaModal title={t('media.camera')} footer={footer} onClose={onClose}>
      <CameraView
        ref={cameraRef}
        isActive={isAppActive}
        onError={cause => setCameraError(new AppError('camera_failed', {cause}))}
        style={StyleSheet.absoluteFill}
      />
    </MediaModal>
  );
};

const useStyles = createStyles(colors => ({
  shutterRing: {
    alignSelf: 'center',
    borderColor: colors.onBrand,
    borderRadius: radii.round,
    borderWidth: spacing.xs,
    padding: spacing.xs,
  },
  shutter: {
    backgroundColor: colors.accent,
    borderRadius: radii.round,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    width: SHUTTER_SIZE,
  },
}));
