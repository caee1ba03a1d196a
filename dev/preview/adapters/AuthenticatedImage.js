import {Image} from 'react-native';
import {useLocalMediaUri} from './useLocalMediaUri';

/** @param {import('~context/platformTypes').AuthenticatedImageProps} props */
export const AuthenticatedImage = ({uri, headers, ...imageProps}) => {
  const localUri = useLocalMediaUri({
    uri,
    headers,
    onError: error => imageProps.onError?.({nativeEvent: {error: error.message}}),
  });

  return <Image {...imageProps} source={localUri && {uri: localUri}} />;
};
