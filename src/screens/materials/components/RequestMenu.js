import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Confirmation, IconButton, Sheet} from '~components/common';
import {PostOptions} from '~components/posts';
import {useCloseRequestMutation} from '~services/requestsApi';

/**
 * The header button and sheet that edit or close a request.
 *
 * @param {{request: import('~services/generated/apiSchema').OwnerRequest}} props
 */
export const RequestMenu = ({request}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [closeRequest] = useCloseRequestMutation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const openEditForm = () => {
    closeSheet();
    navigation.navigate('EditRequest', {requestId: request.id});
  };

  const menu = (
    <PostOptions
      offerCount={request.replyCount}
      texts={{
        title: t('request.options'),
        editLabel: t('request.edit'),
        notEditableMessage: t('errors.request_has_replies'),
        endLabel: t('request.close'),
      }}
      onEdit={openEditForm}
      onEnd={() => setSheetName('close')}
    />
  );

  const closeConfirmation = (
    <Confirmation
      isDestructive
      title={t('request.closeTitle')}
      message={
        request.acceptedReplyId ? t('request.closeAcceptedMessage') : t('request.closeOpenMessage')
      }
      confirmLabel={t('request.close')}
      cancelLabel={t('common.keep')}
      onConfirm={() => closeRequest({requestId: request.id}).unwrap().then(closeSheet)}
      onCancel={closeSheet}
    />
  );

  return (
    <>
      {(request.status === 'open' || request.status === 'accepted') && (
        <IconButton
          variant="header"
          icon="dots-horizontal"
          label={t('request.options')}
          onPress={() => setSheetName('menu')}
        />
      )}
      <Sheet isVisible={sheetName !== null} onClose={closeSheet}>
        {sheetName === 'close' ? closeConfirmation : menu}
      </Sheet>
    </>
  );
};
