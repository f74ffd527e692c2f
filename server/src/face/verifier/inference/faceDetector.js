import * as tf from '@tensorflow/tfjs';
import { getLineAngle, toFramePoint } from './geometry.js';
import { MAX_CHANNEL_VALUE, cropRegion, getImageRegion } from './image.js';

const INPUT_SIZE = 256;
const MAX_FACE_COUNT = 4;
const MIN_CONFIDENCE = 0.5;
/** Two boxes that share more of their area than this show the same face. */
const MAX_BOX_OVERLAP = 0.3;

/** BlazeFace predicts one box per anchor. Anchors are the cell centres of these grids. */
const ANCHOR_GRIDS = [
  { cellsPerSide: 16, anchorsPerCell: 2, scoreOutput: 'Identity', boxOutput: 'Identity_2' },
  { cellsPerSide: 8, anchorsPerCell: 6, scoreOutput: 'Identity_1', boxOutput: 'Identity_3' },
];

const ANCHORS = ANCHOR_GRIDS.flatMap(({ cellsPerSide, anchorsPerCell }) =>
  Array.from({ length: cellsPerSide ** 2 * anchorsPerCell }, (_, anchorIndex) => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    const [row, column] = [Math.floor(cellIndex / cellsPerSide), cellIndex % cellsPerSide];
    return { x: (column + 0.5) / cellsPerSide, y: (row + 0.5) / cellsPerSide };
  }),
);

function predictBoxes(model, image, inputRegion) {
  const input = cropRegion(image, inputRegion, INPUT_SIZE)
    .div(MAX_CHANNEL_VALUE / 2)
    .sub(1);
  const outputs = model.execute(input, [
    ...ANCHOR_GRIDS.map((grid) => grid.scoreOutput),
    ...ANCHOR_GRIDS.map((grid) => grid.boxOutput),
  ]);
  const confidences = tf.concat(outputs.slice(0, ANCHOR_GRIDS.length), 1).sigmoid().dataSync();
  const [boxes] = tf.concat(outputs.slice(ANCHOR_GRIDS.length), 1).div(INPUT_SIZE).arraySync();
  return { confidences, boxes };
}

function decodeBox(box, anchor, inputRegion) {
  const [centerX, centerY, width, height, leftEyeX, leftEyeY, rightEyeX, rightEyeY] = box;
  const toPoint = (x, y) => toFramePoint(inputRegion, { x: anchor.x + x, y: anchor.y + y });
  return {
    center: toPoint(centerX, centerY),
    size: Math.max(width, height) * inputRegion.size,
    angle: getLineAngle(toPoint(leftEyeX, leftEyeY), toPoint(rightEyeX, rightEyeY)),
  };
}

function getCorners({ center: { x, y }, size }) {
  return [y - size / 2, x - size / 2, y + size / 2, x + size / 2];
}

/** Returns one region per face in `image`, the largest first. */
export function detectFaces(model, image) {
  const inputRegion = getImageRegion(image);
  return tf.tidy(() => {
    const { confidences, boxes } = predictBoxes(model, image, inputRegion);
    const regions = boxes.map((box, index) => decodeBox(box, ANCHORS[index], inputRegion));
    const corners = regions.map(getCorners);
    return tf.image
      .nonMaxSuppression(corners, confidences, MAX_FACE_COUNT, MAX_BOX_OVERLAP, MIN_CONFIDENCE)
      .arraySync()
      .map((index) => regions[index])
      .sort((first, second) => second.size - first.size);
  });
}
