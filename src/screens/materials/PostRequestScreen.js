import {useTranslation} from 'react-i18next';
import {PublishScreen} from '~components/posts';
import {usePublishForm} from '~hooks/usePublishForm';
import {REQUEST_DRAFT_KEY} from '~redux/draftsSlice';
import {useCreateRequestMutation, useUpdateRequestMutation} from '~services/requestsApi';
import {RequestFields} from './components/RequestFields';
import {BLANK_REQUEST_VALUES, buildRequestBody} from './requestForm';

export const PostRequestScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [createRequest] = useCreateRequestMutation();
  const [updateRequest] = useUpdateRequestMutation();
  const publishForm = usePublishForm({
    draftKey: REQUEST_DRAFT_KEY,
    blankValues: BLANK_REQUEST_VALUES,
    buildBody: buildRequestBody,
    createPost: createRequest,
    updatePost: (requestId, body) => updateRequest({requestId, body}),
    onPublished: request => navigation.replace('RequestDetail', {requestId: request.id}),
  });

  return (
    <PublishScreen
      title={t('requestForm.title')}
      publishForm={publishForm}
      countField="openRequestCount"
      limitMessage={t('errors.open_request_limit_reached')}>
      <RequestFields />
    </PublishScreen>
  );
};
