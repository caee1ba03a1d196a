import {Column, Row} from './Layout';
import {Text} from './Text';
import {UserText} from './UserText';

/** A title and a subtitle between an optional `leading` and an optional `trailing` element. */
export const CardHeading = ({leading, title, titleLineCount, subtitle, trailing}) => (
  <Row gap="md">
    {leading}
    <Column isFlexible>
      <UserText variant="heading" numberOfLines={titleLineCount}>
        {title}
      </UserText>
      {subtitle && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Column>
    {trailing}
  </Row>
);
