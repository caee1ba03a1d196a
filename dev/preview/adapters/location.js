import {permissions} from './permissions';

const AL_BARSHA_POSITION = {lat: 25.1124, lng: 55.1986};

export const location = {
  getCurrentPosition: async () => {
    const status = await permissions.getStatus('location');
    if (status !== 'granted') {
      throw new Error(`location permission has status '${status}', expected 'granted'`);
    }
    return AL_BARSHA_POSITION;
  },
};
