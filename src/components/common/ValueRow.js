import {StyleSheet} from 'react-native';
import {Row} from './Layout';
import {Text} from './Text';

/** `label` wraps first. `value` moves to its own line if `label` would get under 40% of the row. */
export const ValueRow = ({label, value, color, isTotal = false}) => (
  <Row accessible isWrapping gap="xs" style={styles.row}>
    <Text color={color} weight={isTotal ? 'semibold' : 'regular'} style={styles.label}>
      {label}
    </Text>
    <Text color={color} variant={isTotal ? 'title' : 'body'} weight={isTotal ? 'bold' : 'semibold'}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
  label: {flexBasis: '40%', flexGrow: 1},
});
