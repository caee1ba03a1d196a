import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '~hooks/useIsNarrowLayout';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {UserText} from './UserText';

/**
 * A title and a subtitle between an optional `leading` and an optional `trailing` element. A narrow
 * layout fits only one of them, and keeps `trailing`.
 */
export const CardHeading = ({leading, title, titleLineCount, subtitle, trailing}) => {
  const isNarrowLayout = useIsNarrowLayout();
  const isLeadingVisible = !isNarrowLayout || !trailing;

  return (
    <Row gap="md" style={styles.row}>
      {isLeadingVisible && leading}
      <Column isFlexible>
        <Row style={styles.row}>
          <UserText variant="heading" numberOfLines={titleLineCount} style={styles.title}>
            {title}
          </UserText>
          {trailing}
        </Row>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}, title: {flex: 1}});
