/** Each name is in its own language, so that its readers find it in any interface language. */
export const LANGUAGES = {
  en: {name: 'English', direction: 'ltr'},
  ar: {name: 'العربية', direction: 'rtl'},
  ur: {name: 'اردو', direction: 'rtl'},
};

export const DEFAULT_LANGUAGE = 'en';
