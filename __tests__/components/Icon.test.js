import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import {listSourceNodes, listStringValues} from '../support/sourceCode';

const ICON_IDENTIFIER_PATTERN = /^(icon|hintIcon|\w+_ICONS)$/;

/** Returns the expression of `node` that holds icon names, if it has one. */
const getIconExpression = node => {
  switch (node.type) {
    case 'JSXOpeningElement':
      return (
        node.name.name === 'Icon' && node.attributes.find(({name}) => name?.name === 'name').value
      );
    case 'JSXAttribute':
      return ICON_IDENTIFIER_PATTERN.test(node.name.name) && node.value;
    case 'ObjectProperty':
      return ICON_IDENTIFIER_PATTERN.test(node.key.name) && node.value;
    case 'VariableDeclarator':
      return ICON_IDENTIFIER_PATTERN.test(node.id.name) && node.init;
    default:
      return null;
  }
};

test('every icon name in src/ is in the glyph map', () => {
  const iconNames = listSourceNodes().map(getIconExpression).flatMap(listStringValues);

  expect(iconNames).toEqual(
    expect.arrayContaining(['pipe-wrench', 'arrow-left', 'chevron-up', 'pause']),
  );
  expect(iconNames.filter(name => !(name in glyphMap))).toEqual([]);
});
