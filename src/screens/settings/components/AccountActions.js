import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, Confirmation, Divider, MenuRow, Sheet} from '~components/common';
import {useDeleteAccount} from '~hooks/useDeleteAccount';
import {useSignOut} from '~hooks/useSignOut';
import {selectRole} from '~redux/sessionSlice';

export const AccountActions = () => {
  const {t} = useTranslation();
  const role = useSelector(selectRole);
  const endSession = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [actionName, setActionName] = useState(null);
  const closeSheet = () => setActionName(null);

  const confirmations = {
    signOut: {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('settings.staySignedIn'),
      onConfirm: endSession,
    },
    deleteAccount: {
      title: t('settings.deleteTitle'),
      message: t(`roles.${role}.deletionMessage`),
      confirmLabel: t('settings.confirmDelete'),
      cancelLabel: t('settings.keepAccount'),
      onConfirm: deleteAccount,
    },
  };

  return (
    <Card>
      <MenuRow
        icon="logout"
        label={t('settings.signOut')}
        onPress={() => setActionName('signOut')}
      />
      <Divider />
      <MenuRow
        isDestructive
        icon="trash-can-outline"
        label={t('settings.deleteAccount')}
        onPress={() => setActionName('deleteAccount')}
      />
      <Sheet isVisible={actionName !== null} onClose={closeSheet}>
        <Confirmation
          isDestructive
          key={actionName}
          onCancel={closeSheet}
          {...confirmations[actionName]}
        />
      </Sheet>
    </Card>
  );
};
