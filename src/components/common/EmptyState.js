import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import {formatError} from '~translations';
import {Button} from './Button';
import {Illustration} from './Illustration';
import {Column} from './Layout';
import {Text} from './Text';

export const EmptyState = ({illustration, title, message, actionLabel, onAction}) => (
  <Column gap="lg" style={styles.container}>
    <Illustration name={illustration} />
    <Column gap="sm">
      <Text isCentered role="heading" variant="title">
        {title}
      </Text>
      <Text isCentered color="textSecondary">
        {message}
      </Text>
    </Column>
    {onAction && (
      <Button variant="primary" label={actionLabel} onPress={onAction} style={styles.action} />
    )}
  </Column>
);

export const ErrorState = ({error, onRetry}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={t('common.loadFailed')}
      message={formatError(error)}
      actionLabel={t('common.tryAgain')}
      onAction={() => onRetry()}
    />
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
  action: {paddingHorizontal: spacing.xxl},
});
