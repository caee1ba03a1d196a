import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';
import {usePlatform} from '~context/PlatformContext';
import {createStyles} from '~context/ThemeContext';
import {TRANSITION_DURATION_MS} from '~theme';
import {BrandMark} from './BrandMark';

// The size of the mark on the native launch screen.
const MARK_SIZE = 96;

/** Replaces the native launch screen with an identical view, which then fades out. */
export const SplashOverlay = () => {
  const styles = useStyles();
  const {splash} = usePlatform();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    splash.hide().finally(() => setIsVisible(false));
  }, [splash]);

  return (
    isVisible && (
      <Animated.View
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.overlay]}>
        <BrandMark size={MARK_SIZE} />
      </Animated.View>
    )
  );
};

const useStyles = createStyles(colors => ({
  overlay: {
    alignItems: 'center',
    backgroundColor: colors.brand,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
