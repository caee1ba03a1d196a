import {StyleSheet} from 'react-native';
import {Avatar, Card, Column, Divider, Icon, Row, Text, UserText} from '~components/common';
import {ARABIC_LINE_HEIGHT_RATIO, textVariants} from '~theme';
import {formatName} from '~translations';

const MAX_TITLE_NAME_LENGTH = 24;

/** @param {{statistics: {label: string, value: string, icon?: string}[]}} props */
export const IdentityCard = ({userId, name, description, badge, statistics}) => (
  <Card>
    <Row gap="lg">
      <Avatar isLarge userId={userId} name={name} />
      <Column isFlexible gap="xs" style={styles.details}>
        <UserText variant={name?.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}>
          {formatName(name)}
        </UserText>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        {badge}
      </Column>
    </Row>
    <Divider />
    <Row style={styles.statistics}>
      {statistics.map(({label, value, icon}) => (
        <Column accessible isFlexible key={label} style={styles.statistic}>
          <Row gap="xs" style={styles.value}>
            {icon && <Icon name={icon} color="star" />}
            <Text variant="title">{value}</Text>
          </Row>
          <Text isCentered variant="caption" color="textSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  details: {alignItems: 'flex-start'},
  statistics: {alignItems: 'flex-start'},
  statistic: {alignItems: 'center'},
  // Aligns Latin digits with an Urdu word, whose line is taller.
  value: {minHeight: textVariants.title.fontSize * ARABIC_LINE_HEIGHT_RATIO},
});
