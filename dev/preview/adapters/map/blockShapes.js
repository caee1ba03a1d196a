const CORNER_JITTER = 0.34;
const HIGHWAY_INTERVAL = 4;

/** A repeatable pseudo-random number in [0, 1) for a grid position and a `salt`. */
const getNoise = (column, row, salt) => {
  const value = Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5453;
  return value - Math.floor(value);
};

const getCorner = (column, row) => ({
  x: column + (getNoise(column, row, 1) - 0.5) * CORNER_JITTER,
  y: row + (getNoise(column, row, 2) - 0.5) * CORNER_JITTER,
});

const interpolatePoint = (start, end, fraction) => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

const createRectangle = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

const createLine = (startX, startY, endX, endY) => [
  [startX, startY],
  [endX, endY],
];

/** The block's shapes, with each vertex as fractions of the block's width and height. */
const listUnitShapes = (column, row) => {
  const shapes = [];
  const addShape = (layer, vertices) => shapes.push({layer, vertices});
  const columnCount = 3 + Math.floor(getNoise(column, row, 3) * 3);
  const rowCount = 3 + Math.floor(getNoise(column, row, 4) * 3);
  const landUse = getNoise(column, row, 5);

  // A park takes the block's first two columns and rows; the streets end at its edge.
  const hasPark = landUse < 0.3;
  const parkWidth = hasPark ? 2 / columnCount : 0;
  const parkHeight = hasPark ? 2 / rowCount : 0;
  if (hasPark) {
    addShape('park', createRectangle(0, 0, parkWidth, parkHeight));
  }
  if (landUse < 0.12) {
    addShape('water', createRectangle(0.17, 0.17, parkWidth - 0.15, parkHeight - 0.2));
  }
  if (landUse > 0.8) {
    addShape('commercial', createRectangle(0, 0, 1, 1));
  }

  for (let index = 1; index < columnCount; index += 1) {
    const x = index / columnCount;
    addShape('street', createLine(x, x < parkWidth ? parkHeight : 0, x, 1));
  }
  for (let index = 1; index < rowCount; index += 1) {
    const y = index / rowCount;
    const isThroughStreet = getNoise(column, row, 5 + index) < 0.6;
    const endX = isThroughStreet ? 1 : 1 - 1 / columnCount;
    addShape('street', createLine(y < parkHeight ? parkWidth : 0, y, endX, y));
  }

  addShape('avenue', createLine(0, 0, 0, 1));
  addShape(row % HIGHWAY_INTERVAL === 0 ? 'highway' : 'avenue', createLine(0, 0, 1, 0));
  return shapes;
};

/** Generates the city block at `column` and `row`, as `{layer, points}` in grid units. */
export const listBlockShapes = (column, row) => {
  const getGridPoint = ([x, y]) => {
    const top = interpolatePoint(getCorner(column, row), getCorner(column + 1, row), x);
    const bottom = interpolatePoint(getCorner(column, row + 1), getCorner(column + 1, row + 1), x);
    return interpolatePoint(top, bottom, y);
  };
  return listUnitShapes(column, row).map(({layer, vertices}) => ({
    layer,
    points: vertices.map(getGridPoint),
  }));
};
