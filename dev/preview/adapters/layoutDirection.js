import {getDeviceState, setDeviceState} from '../deviceState';

const directionAtLoad = getDeviceState('layoutDirection');

/** @type {import('~context/platformTypes').LayoutDirection} */
export const layoutDirection = {
  getDirection: () => directionAtLoad,
  setDirection: async direction => setDeviceState('layoutDirection', direction),
};
