import {StyleSheet} from 'react-native';
import {useColors} from '~context/ThemeContext';
import {radii, sizes, spacing, tones} from '~theme';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

export const Badge = ({label, icon, tone = 'neutral'}) => {
  const colors = useColors();
  const {foreground, background} = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {borderRadius: radii.round, paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  label: {flexShrink: 1},
});
