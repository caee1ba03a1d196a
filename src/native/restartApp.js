import Restart from 'react-native-restart';

export const restartApp = () => Restart.restart();
