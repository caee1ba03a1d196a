import {StyleSheet} from 'react-native';
import {useColors} from '~context/ThemeContext';
import {useAnnouncement} from '~hooks/useAnnouncement';
import {radii, sizes, spacing, tones} from '~theme';
import {formatError} from '~translations';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const Banner = ({tone = 'neutral', icon, message, actionLabel, onAction, role}) => {
  const colors = useColors();
  const {foreground, background} = tones[tone];

  return (
    <Row role={role} style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} />
      <Text variant="caption" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="caption" weight="semibold" color={foreground} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

export const NoCommissionBanner = ({message}) => (
  <Banner tone="success" icon="hand-heart-outline" message={message} />
);

export const ErrorBanner = ({error}) => {
  const message = error && formatError(error);
  useAnnouncement(message);

  return (
    message && <Banner role="alert" tone="danger" icon="alert-circle-outline" message={message} />
  );
};

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {alignItems: 'center', justifyContent: 'center'},
  actionLabel: {textDecorationLine: 'underline'},
});
