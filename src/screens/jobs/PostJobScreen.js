import {useTranslation} from 'react-i18next';
import {PublishScreen} from '~components/posts';
import {usePublishForm} from '~hooks/usePublishForm';
import {JOB_DRAFT_KEY} from '~redux/draftsSlice';
import {useCreateJobMutation, useUpdateJobMutation} from '~services/jobsApi';
import {JobFields} from './components/JobFields';
import {BLANK_JOB_VALUES, buildJobBody} from './jobForm';

export const PostJobScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [createJob] = useCreateJobMutation();
  const [updateJob] = useUpdateJobMutation();
  const publishForm = usePublishForm({
    draftKey: JOB_DRAFT_KEY,
    blankValues: BLANK_JOB_VALUES,
    buildBody: buildJobBody,
    createPost: createJob,
    updatePost: (jobId, body) => updateJob({jobId, body}),
    onPublished: job => navigation.replace('JobDetail', {jobId: job.id}),
  });

  return (
    <PublishScreen
      title={t('jobForm.title')}
      publishForm={publishForm}
      countField="openJobCount"
      limitMessage={t('errors.open_job_limit_reached')}>
      <JobFields isNewJob />
    </PublishScreen>
  );
};
