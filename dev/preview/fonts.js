import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const textFontUrls = import.meta.glob('../../assets/fonts/*.ttf', {eager: true, import: 'default'});

const loadFont = async (family, url) => {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
};

/** Registers each font under its file name, which is its `fontFamily` on a phone. */
export const loadFonts = () =>
  Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(textFontUrls).map(([filePath, url]) => {
      const fileName = filePath.split('/').at(-1);
      return loadFont(fileName.replace('.ttf', ''), url);
    }),
  ]);
