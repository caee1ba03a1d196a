import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Column, Divider, Row, Text, UserText, ValueRow} from '~components/common';
import {selectToday} from '~redux/marketSlice';
import {formatCalendarDate, formatQuantity} from '~translations';

/** The needed-by date and the item list of a request. */
export const RequestItems = ({request}) => {
  const {t} = useTranslation();
  const today = useSelector(selectToday);

  return (
    <Column gap="sm">
      <ValueRow label={t('request.neededBy')} value={formatCalendarDate(request.neededBy, today)} />
      {request.items.map((item, index) => (
        <Column key={index} gap="sm">
          <Divider />
          <Row accessible gap="md">
            <UserText style={styles.name}>{item.name}</UserText>
            <Text variant="label" weight="semibold">
              {formatQuantity(item)}
            </Text>
          </Row>
        </Column>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({name: {flex: 1}});
