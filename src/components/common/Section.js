import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import {Column, Row} from './Layout';
import {Text} from './Text';

export const Section = ({title, action, children}) => (
  <Column gap="sm" style={styles.section}>
    <Row isSpread>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  section: {marginTop: spacing.xs},
  title: {flexShrink: 1},
});
