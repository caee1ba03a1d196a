import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {selectToken} from '~redux/sessionSlice';
import {createAuthHeaders} from '~services/httpClient';

/**
 * Returns `{uri, headers}` for an attachment: its local file if it has one, else the server's copy.
 *
 * @param {import('~utils/attachments').Attachment} attachment
 */
export const useMediaSource = ({fileName, mediaKey}, {isThumbnail = false} = {}) => {
  const {apiUrl, draftFiles} = usePlatform();
  const token = useSelector(selectToken);

  return useMemo(() => {
    if (fileName) {
      return {uri: draftFiles.getFileUri(fileName)};
    }
    const queryString = isThumbnail ? '?size=thumbnail' : '';
    return {uri: `${apiUrl}/media/${mediaKey}${queryString}`, headers: createAuthHeaders(token)};
  }, [apiUrl, draftFiles, fileName, isThumbnail, mediaKey, token]);
};
