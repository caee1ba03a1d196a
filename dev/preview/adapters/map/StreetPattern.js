import {listBlockShapes} from './blockShapes';

const LAYERS = ['commercial', 'park', 'water', 'street', 'avenue', 'highway'];
const GRID_ROTATION_DEGREES = -24;
const MIN_BLOCK_SIZE = 0.9;
const MAX_RADIUS_IN_BLOCKS = 6;

const listVisibleShapes = (gridCenter, gridRadius) => {
  const shapes = [];
  const maxOffset = Math.ceil(gridRadius) + 1;
  for (let columnOffset = -maxOffset; columnOffset <= maxOffset; columnOffset += 1) {
    for (let rowOffset = -maxOffset; rowOffset <= maxOffset; rowOffset += 1) {
      const column = Math.floor(gridCenter.x) + columnOffset;
      const row = Math.floor(gridCenter.y) + rowOffset;
      shapes.push(...listBlockShapes(column, row));
    }
  }
  return shapes;
};

/** Draws the blocks within `radius` map units of `center`, with `center` at the SVG origin. */
export const StreetPattern = ({center, radius}) => {
  // Blocks double in size as the map zooms out, which bounds the number of shapes.
  let blockSize = MIN_BLOCK_SIZE;
  while (radius / blockSize > MAX_RADIUS_IN_BLOCKS) {
    blockSize *= 2;
  }

  const gridTransform = new DOMMatrix().rotate(GRID_ROTATION_DEGREES).scale(blockSize);
  const gridCenter = gridTransform.inverse().transformPoint(center);
  const shapes = listVisibleShapes(gridCenter, radius / blockSize);

  const formatPoint = ({x, y}) => `${x - gridCenter.x},${y - gridCenter.y}`;
  const getPathData = layer =>
    shapes
      .filter(shape => shape.layer === layer)
      .map(shape => `M${shape.points.map(formatPoint).join(' ')}Z`)
      .join('');

  return (
    <g transform={gridTransform.toString()}>
      {LAYERS.map(layer => (
        <path key={layer} className={`map-${layer}`} d={getPathData(layer)} />
      ))}
    </g>
  );
};
