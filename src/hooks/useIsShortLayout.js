import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True when a full-size illustration would push a screen's text or action out of view. */
export const useIsShortLayout = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};
