import {StyleSheet} from 'react-native';
import {sizes, spacing} from '~theme';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

export const IconLabel = ({icon, label, color = 'textSecondary', ...rowProps}) => (
  <Row style={styles.row} {...rowProps}>
    <Icon name={icon} size={sizes.iconSmall} color={color} />
    <Text variant="caption" color={color} style={styles.label}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: {flexShrink: 1, gap: spacing.xs + spacing.xxs},
  label: {flexShrink: 1},
});
