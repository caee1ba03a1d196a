import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditFormScreen} from '~components/forms';
import {useOwnRequest} from '~hooks/usePostQueries';
import {useUpdateRequestMutation} from '~services/requestsApi';
import {RequestFields} from './components/RequestFields';
import {buildRequestBody, getRequestValues} from './requestForm';

/** Opens from the request's screen, so the request is cached. */
export const EditRequestScreen = ({route}) => {
  const {requestId} = route.params;
  const {t} = useTranslation();
  const [request] = useOwnRequest(requestId);
  const [updateRequest] = useUpdateRequestMutation();
  const form = useForm({mode: 'onTouched', defaultValues: getRequestValues(request)});

  const saveValues = (values, mediaKeys) =>
    updateRequest({requestId, body: buildRequestBody(values, mediaKeys)}).unwrap();

  return (
    <EditFormScreen title={t('request.edit')} form={form} onSave={saveValues}>
      <RequestFields />
    </EditFormScreen>
  );
};
