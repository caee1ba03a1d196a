import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_LANGUAGE, LANGUAGES} from '~config/languages';
import {i18n} from '~translations';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // `pendingDirection` is the layout direction for which the app last restarted.
  initialState: {language: null, pendingDirection: null},
  reducers: {
    setPreferences: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {selectLanguage: state => state.language},
});

const {setPreferences} = preferencesSlice.actions;
export const {selectLanguage} = preferencesSlice.selectors;

/** Sets the language and, if its direction differs from the layout's, restarts the app once. */
export const applyLanguage =
  language =>
  async (dispatch, getState, {platform, flushStorage}) => {
    const {direction} = LANGUAGES[language];
    const needsRestart = platform.layoutDirection.getDirection() !== direction;
    const hasRestarted = getState().preferences.pendingDirection === direction;

    dispatch(setPreferences({language, pendingDirection: needsRestart ? direction : null}));
    if (needsRestart) {
      await flushStorage();
      await platform.layoutDirection.setDirection(direction);
    }
    await i18n.changeLanguage(language);
    if (needsRestart && !hasRestarted) {
      platform.restartApp();
    }
  };

/** Applies the stored language or, on the first launch, the phone's. */
export const restoreLanguage =
  () =>
  (dispatch, getState, {platform}) => {
    const deviceLanguage = platform.locale.getLanguageCodes().find(code => code in LANGUAGES);
    return dispatch(
      applyLanguage(selectLanguage(getState()) ?? deviceLanguage ?? DEFAULT_LANGUAGE),
    );
  };
