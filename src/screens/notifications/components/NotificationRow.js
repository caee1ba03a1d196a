import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Column, IconTile, Text, UserText} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {useOpenPost} from '~hooks/useOpenPost';
import {radii, spacing} from '~theme';
import {describeNotice, formatRelativeTime} from '~translations';

/** @param {{notification: import('~services/generated/apiSchema').StoredNotification}} props */
export const NotificationRow = memo(({notification}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const openPost = useOpenPost();
  const {title, body, icon, tone, target} = describeNotice(notification);

  return (
    <Card onPress={() => openPost(target)} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="label" weight={notification.isRead ? 'medium' : 'bold'}>
          {title}
        </Text>
        {body && (
          <UserText variant="caption" numberOfLines={1}>
            {body}
          </UserText>
        )}
        <Text variant="badge" weight="regular" color="textSecondary">
          {formatRelativeTime(notification.createdAt)}
        </Text>
      </Column>
      {!notification.isRead && (
        <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
      )}
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  row: {alignItems: 'center', flexDirection: 'row', padding: spacing.md},
  unreadDot: {
    backgroundColor: colors.star,
    borderRadius: radii.round,
    height: spacing.sm,
    width: spacing.sm,
  },
}));
