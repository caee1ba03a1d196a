import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Icon, Row, Text} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';

/** Repeats the status badge as a picture, so screen readers skip it. */
export const JobProgress = ({isCompleted}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const steps = [
    {label: t('job.posted'), isDone: true},
    {label: t('statuses.hired'), isDone: true},
    {label: t('statuses.completed'), isDone: isCompleted},
  ];

  return (
    <Row aria-hidden style={styles.progress}>
      {steps.map(({label, isDone}, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.connector, isDone && styles.doneConnector]} />}
          <Column gap="xxs" style={styles.step}>
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              size={sizes.iconLarge}
              color={isDone ? 'success' : 'inputBorder'}
            />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  progress: {alignItems: 'flex-start'},
  step: {alignItems: 'center'},
  connector: {
    backgroundColor: colors.border,
    borderRadius: radii.round,
    flex: 1,
    height: spacing.xxs,
    marginTop: (sizes.iconLarge - spacing.xxs) / 2,
  },
  doneConnector: {backgroundColor: colors.success},
}));
