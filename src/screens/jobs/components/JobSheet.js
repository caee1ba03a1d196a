import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Confirmation, Sheet} from '~components/common';
import {PostOptions} from '~components/posts';
import {useCancelJobMutation, useCompleteJobMutation} from '~services/jobsApi';
import {ReviewForm} from './ReviewForm';

const JobMenu = ({job, onOpen, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const openEditForm = () => {
    onClose();
    navigation.navigate('EditJob', {jobId: job.id});
  };

  return (
    <PostOptions
      offerCount={job.quoteCount}
      texts={{
        title: t('job.options'),
        editLabel: t('job.edit'),
        notEditableMessage: t('errors.job_has_quotes'),
        endLabel: t('job.cancel'),
      }}
      onEdit={openEditForm}
      onEnd={() => onOpen('cancel')}
    />
  );
};

const CancelConfirmation = ({job, onClose}) => {
  const {t} = useTranslation();
  const [cancelJob] = useCancelJobMutation();

  return (
    <Confirmation
      isDestructive
      title={t('job.cancelTitle')}
      message={job.hiredQuoteId ? t('job.cancelHiredMessage') : t('job.cancelOpenMessage')}
      confirmLabel={t('job.cancel')}
      cancelLabel={t('common.keep')}
      onConfirm={() => cancelJob({jobId: job.id}).unwrap().then(onClose)}
      onCancel={onClose}
    />
  );
};

const CompleteConfirmation = ({job, onOpen, onClose}) => {
  const {t} = useTranslation();
  const [completeJob] = useCompleteJobMutation();

  const confirmCompletion = async () => {
    await completeJob({jobId: job.id}).unwrap();
    onOpen('review');
  };

  return (
    <Confirmation
      title={t('job.completeTitle')}
      message={t('job.completeMessage')}
      confirmLabel={t('job.confirmComplete')}
      cancelLabel={t('common.notYet')}
      onConfirm={confirmCompletion}
      onCancel={onClose}
    />
  );
};

const SHEET_CONTENTS = {
  menu: JobMenu,
  cancel: CancelConfirmation,
  complete: CompleteConfirmation,
  review: ReviewForm,
};

/**
 * The actions on a client's job. `name` is a key of `SHEET_CONTENTS`, or null to close the sheet.
 *
 * @param {{job: import('~services/generated/apiSchema').OwnerJob}} props
 */
export const JobSheet = ({job, name, onChange}) => {
  const Content = SHEET_CONTENTS[name];
  const closeSheet = () => onChange(null);

  return (
    <Sheet isVisible={name !== null} onClose={closeSheet}>
      {Content && <Content job={job} onOpen={onChange} onClose={closeSheet} />}
    </Sheet>
  );
};
