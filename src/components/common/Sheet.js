import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing, TRANSITION_DURATION_MS} from '~theme';
import {ScrollBody} from './ScrollBody';
import {Text} from './Text';

const SLIDE_DISTANCE = 160;
const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Covers a sheet that has just opened. The second tap of a double tap would otherwise close it, or
 * press a button that is now rendered at the tap's coordinates.
 */
const DoubleTapGuard = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isActive && (
      <View collapsable={false} testID="double-tap-guard" style={StyleSheet.absoluteFill} />
    )
  );
};

const SheetPanel = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));

  useEffect(() => offset.set(withTiming(0, {duration: TRANSITION_DURATION_MS})), [offset]);

  return (
    <Animated.View
      style={[styles.panel, {marginTop: insets.top, paddingBottom: insets.bottom}, slideStyle]}>
      <View style={styles.handle} />
      <ScrollBody alwaysBounceVertical={false}>{children}</ScrollBody>
    </Animated.View>
  );
};

/**
 * A bottom sheet. iOS cannot present one modal while another closes, so a sheet that leads to
 * another one replaces its `children`.
 */
export const Sheet = ({isVisible, onClose, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  // The last content stays on screen while the modal fades out.
  const contentRef = useRef(null);
  if (isVisible) {
    contentRef.current = children;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={styles.container}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel>{contentRef.current}</SheetPanel>
        <DoubleTapGuard />
      </KeyboardAvoidingView>
    </Modal>
  );
};

export const SheetTitle = ({children}) => (
  <Text role="heading" variant="title">
    {children}
  </Text>
);

const useStyles = createStyles(colors => ({
  container: {backgroundColor: colors.backdrop, flex: 1, justifyContent: 'flex-end'},
  panel: {
    backgroundColor: colors.surface,
    borderTopEndRadius: radii.sheet,
    borderTopStartRadius: radii.sheet,
    flexShrink: 1,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.round,
    height: sizes.progressTrack,
    marginTop: spacing.sm,
    width: sizes.touchTarget,
  },
}));
