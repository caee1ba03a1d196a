import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditFormScreen} from '~components/forms';
import {useOwnJob} from '~hooks/usePostQueries';
import {useUpdateJobMutation} from '~services/jobsApi';
import {JobFields} from './components/JobFields';
import {buildJobBody, getJobValues} from './jobForm';

/** Opens from the job's screen, so the job is cached. */
export const EditJobScreen = ({route}) => {
  const {jobId} = route.params;
  const {t} = useTranslation();
  const [job] = useOwnJob(jobId);
  const [updateJob] = useUpdateJobMutation();
  const form = useForm({mode: 'onTouched', defaultValues: getJobValues(job)});

  const saveValues = (values, mediaKeys) =>
    updateJob({jobId, body: buildJobBody(values, mediaKeys)}).unwrap();

  return (
    <EditFormScreen title={t('job.edit')} form={form} onSave={saveValues}>
      <JobFields />
    </EditFormScreen>
  );
};
