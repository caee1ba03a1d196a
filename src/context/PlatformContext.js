import {createContext, useContext} from 'react';

export const PlatformContext = createContext(null);

/** @returns {import('./platformTypes').Platform} */
export const usePlatform = () => useContext(PlatformContext);
