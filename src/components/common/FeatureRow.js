import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {Text} from './Text';

export const FeatureRow = ({icon, tone, title, message, ...rowProps}) => (
  <Row accessible gap="md" {...rowProps}>
    <IconTile icon={icon} tone={tone} />
    <Column isFlexible>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Column>
  </Row>
);
