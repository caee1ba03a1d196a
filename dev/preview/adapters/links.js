import {createLinks} from '../../fakes/systemFakes';
import {getDeviceState, setDeviceState} from '../deviceState';

/**
 * Records each link for the dev panel and for tests, without navigating.
 *
 * @type {import('~context/platformTypes').Links}
 */
export const links = createLinks(url =>
  setDeviceState('openedLinks', [...getDeviceState('openedLinks'), url]),
);
