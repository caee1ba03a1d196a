import {render, screen} from '@testing-library/react-native';

import {AuthenticatedImage} from '~native/AuthenticatedImage';

test('the source is an array, so Android sends the headers', () => {
  const uri = 'https://api.example.test/media/photo.jpg';
  const headers = {Authorization: 'Bearer token'};

  render(<AuthenticatedImage testID="photo" uri={uri} headers={headers} />);

  expect(screen.getByTestId('photo')).toHaveProp('source', [{uri, headers}]);
});
