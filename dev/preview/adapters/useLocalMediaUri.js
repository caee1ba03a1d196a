import axios from 'axios';
import {useEffect, useEffectEvent, useState} from 'react';
import {httpAdapter} from './httpAdapter';

const objectUrlCache = new Map();

export const clearImageCache = async () => objectUrlCache.clear();

const getCachedUri = uri => (uri.startsWith('http') ? objectUrlCache.get(uri) : uri);

const downloadMedia = async (uri, headers) => {
  const response = await axios.get(uri, {headers, adapter: httpAdapter, responseType: 'blob'});
  if (!objectUrlCache.has(uri)) {
    objectUrlCache.set(uri, URL.createObjectURL(response.data));
  }
};

/**
 * `<img>` and `<audio>` cannot send `headers`, so a remote `uri` is downloaded to an object URL.
 * Returns undefined until the download completes.
 */
export const useLocalMediaUri = ({uri, headers, onError}) => {
  const [, setDownloadedUri] = useState(null);
  const startDownload = useEffectEvent(() => downloadMedia(uri, headers));
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    if (!getCachedUri(uri)) {
      startDownload().then(
        () => setDownloadedUri(uri),
        error => {
          if (isCurrent) {
            reportError(error);
          }
        },
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return getCachedUri(uri);
};
