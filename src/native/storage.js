import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/**
 * The library excludes its database from iCloud backups; the Android manifest disables backups.
 *
 * @type {import('~context/platformTypes').Storage}
 */
export const storage = createAsyncStorage('hirfa');
