export const locale = {
  getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
};
