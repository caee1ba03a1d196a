import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Animated, {FadeInUp, FadeOutUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {createStyles} from '~context/ThemeContext';
import {useOpenPost} from '~hooks/useOpenPost';
import {dismissToast, selectToast} from '~redux/toastSlice';
import {shadows, spacing, TRANSITION_DURATION_MS} from '~theme';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Column} from './Layout';
import {Text} from './Text';
import {UserText} from './UserText';

const VISIBLE_DURATION_MS = 3500;

/** Shows the current toast. Without a `target`, it passes pointer events to the view under it. */
export const Toast = () => {
  const styles = useStyles();
  const openPost = useOpenPost();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(() => dispatch(dismissToast()), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  const {title, body, target, icon = 'check', tone = 'success'} = toast;

  const openTarget = () => {
    dispatch(dismissToast());
    openPost(target);
  };

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOutUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.container, !target && styles.passThrough, {top: insets.top + spacing.xs}]}>
      <Card onPress={target && openTarget} style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="label" weight="semibold">
            {title}
          </Text>
          {body && (
            <UserText variant="caption" color="textSecondary" numberOfLines={1}>
              {body}
            </UserText>
          )}
        </Column>
      </Card>
    </Animated.View>
  );
};

const useStyles = createStyles(colors => ({
  container: {end: spacing.md, position: 'absolute', start: spacing.md},
  passThrough: {pointerEvents: 'none'},
  card: {
    alignItems: 'center',
    borderColor: colors.track,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    padding: spacing.xs,
    paddingEnd: spacing.md,
  },
}));
