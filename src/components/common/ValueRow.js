import {Row} from './Layout';
import {Text} from './Text';

export const ValueRow = ({label, value, color, isTotal = false}) => (
  <Row accessible isSpread isWrapping gap="xs">
    <Text color={color} weight={isTotal ? 'semibold' : 'regular'}>
      {label}
    </Text>
    <Text color={color} variant={isTotal ? 'title' : 'body'} weight={isTotal ? 'bold' : 'semibold'}>
      {value}
    </Text>
  </Row>
);
