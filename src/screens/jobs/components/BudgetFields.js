import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '~components/common';
import {AmountField} from '~components/forms';
import {readNumber} from '~utils/numbers';

export const BudgetFields = () => {
  const {t} = useTranslation();

  const validateMaximum = (text, values) => {
    const budgetMin = readNumber(values.budgetMin);
    const budgetMax = readNumber(text);
    return budgetMax !== null && budgetMin > budgetMax ? t('validation.budgetOrder') : undefined;
  };

  return (
    <Row gap="md" style={styles.row}>
      <AmountField
        isOptional
        name="budgetMin"
        label={t('jobForm.budgetMin')}
        deps={['budgetMax']}
        nextFieldName="budgetMax"
        style={styles.field}
      />
      <AmountField
        isOptional
        name="budgetMax"
        label={t('jobForm.budgetMax')}
        validate={validateMaximum}
        style={styles.field}
      />
    </Row>
  );
};

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}, field: {flex: 1}});
