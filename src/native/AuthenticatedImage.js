import {Image} from 'react-native';

/**
 * `source` is an array because Android drops `headers` from a single source object.
 *
 * @param {import('~context/platformTypes').AuthenticatedImageProps} props
 */
export const AuthenticatedImage = ({uri, headers, ...imageProps}) => (
  <Image {...imageProps} source={[{uri, headers}]} />
);
