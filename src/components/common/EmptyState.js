import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsShortLayout} from '~hooks/useIsShortLayout';
import {spacing} from '~theme';
import {formatError} from '~translations';
import {Button} from './Button';
import {Illustration} from './Illustration';
import {Column} from './Layout';
import {Text} from './Text';

export const EmptyState = ({illustration, title, message, actionLabel, onAction}) => {
  const isShortLayout = useIsShortLayout();

  return (
    <Column style={[styles.container, isShortLayout && styles.compact]}>
      <Illustration name={illustration} isSmall={isShortLayout} />
      <Column gap="sm">
        <Text isCentered role="heading" variant="title">
          {title}
        </Text>
        <Text isCentered color="textSecondary">
          {message}
        </Text>
      </Column>
      {onAction && (
        <Button
          variant="primary"
          isCompact={isShortLayout}
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Column>
  );
};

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
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  compact: {gap: spacing.sm, padding: 0},
  action: {paddingHorizontal: spacing.xxl},
});
