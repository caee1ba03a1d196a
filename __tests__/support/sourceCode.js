import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parseSync, types} from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Returns every syntax node of every module in `src/`. */
export const listSourceNodes = () => {
  const nodes = [];
  const fileNames = readdirSync(SOURCE_DIRECTORY, {recursive: true});
  for (const fileName of fileNames.filter(name => name.endsWith('.js'))) {
    const code = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    const syntaxTree = parseSync(code, {configFile: false, parserOpts: {plugins: ['jsx']}});
    types.traverseFast(syntaxTree, node => {
      nodes.push(node);
    });
  }
  return nodes;
};

/** Returns the strings that `node` holds or can evaluate to. A template's expressions become `*`. */
export const listStringValues = node => {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(quasi => quasi.value.cooked).join('*')];
    case 'JSXExpressionContainer':
      return listStringValues(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStringValues);
    case 'AssignmentPattern':
    case 'LogicalExpression':
      return listStringValues(node.right);
    case 'ArrayExpression':
      return node.elements.flatMap(listStringValues);
    case 'ObjectExpression':
      return node.properties.flatMap(property => listStringValues(property.value));
    default:
      return [];
  }
};
