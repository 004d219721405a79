import {maxBy, orderBy, sumBy} from 'es-toolkit';
import {normalizeInputToRgb, type Box, type Image} from 'paddleocr';
import type {Sharp} from 'sharp';
import {hasChinese} from '../extraction/keywords';
import {joinSplitLines, type Corners, type TextBox} from './layout';
import {loadOcrEngine} from './ocrEngine';

/** The recognizer drops narrow Latin letters unless a line is widened, and misreads Chinese that is too wide. */
const WIDTH_SCALE = 1.25;
const RETRY_WIDTH_SCALES = {chinese: [1, 1.12], latin: [1.6, 2.2]};
const RETRY_BELOW_CONFIDENCE = 0.98;
const MIN_CONFIDENCE = 0.6;
/** A multiple of the line's height. */
const CROP_MARGIN = 0.1;
const MIN_LINE_ASPECT_RATIO = 4;
const ORIENTATION_SAMPLE_COUNT = 4;
/** The border of a table cell is recognized as one of these characters. */
const VERTICAL_RULE = /[丨|]/g;

type DetectedBox = Box & {points: Corners};

async function detectBoxes(image: Sharp, degrees: number) {
  const {detector} = await loadOcrEngine();
  const {data, info} = await image
    .clone()
    .rotate(degrees)
    .raw()
    .toBuffer({resolveWithObject: true});
  const pixels = normalizeInputToRgb({data, width: info.width, height: info.height});
  const boxes = await detector.run(pixels);
  return {
    degrees,
    pixels,
    boxes: boxes.filter((box): box is DetectedBox => box.points !== undefined),
  };
}

function cropLine(pixels: Image, [topLeft, topRight, bottomRight, bottomLeft]: Corners): Image {
  const height = bottomLeft.y - topLeft.y;
  const yMargin = CROP_MARGIN * height;
  // `cropRotated` turns a tall crop on its side, so a lone digit is widened to a square.
  const xMargin = yMargin + Math.max(0, height - (topRight.x - topLeft.x)) / 2;
  return pixels.cropRotated([
    {x: topLeft.x - xMargin, y: topLeft.y - yMargin},
    {x: topRight.x + xMargin, y: topRight.y - yMargin},
    {x: bottomRight.x + xMargin, y: bottomRight.y + yMargin},
    {x: bottomLeft.x - xMargin, y: bottomLeft.y + yMargin},
  ]);
}

async function recognizeLine(line: Image, widthScale: number) {
  const {recognizer} = await loadOcrEngine();
  const size = {width: Math.round(line.width * widthScale), height: line.height};
  const [result] = await recognizer.run(line.resize(size), [{x: 0, y: 0, ...size}]);
  return {
    text: result?.text.replace(VERTICAL_RULE, ' ').trim() ?? '',
    confidence: result?.confidence ?? 0,
  };
}

/** Reads a doubtful line again at other widths, and returns the text with the highest total confidence. */
async function recognizeLineWithRetries(line: Image) {
  const first = await recognizeLine(line, WIDTH_SCALE);
  if (first.confidence >= RETRY_BELOW_CONFIDENCE || first.text === '') {
    return first;
  }
  const results = [first];
  for (const widthScale of RETRY_WIDTH_SCALES[hasChinese(first.text) ? 'chinese' : 'latin']) {
    results.push(await recognizeLine(line, widthScale));
  }
  return (
    maxBy(results, ({text}) =>
      sumBy(results, other => (other.text === text ? other.confidence : 0)),
    ) ?? first
  );
}

async function isUpsideDown(pixels: Image, boxes: DetectedBox[]): Promise<boolean> {
  const widestBoxes = orderBy(boxes, ['width'], ['desc']).slice(0, ORIENTATION_SAMPLE_COUNT);
  let confidenceDifference = 0;
  for (const box of widestBoxes) {
    const line = cropLine(pixels, box.points);
    const upright = await recognizeLine(line, 1);
    const inverted = await recognizeLine(line.rotate180(), 1);
    confidenceDifference += inverted.confidence - upright.confidence;
  }
  return confidenceDifference > 0;
}

/** Detects the text boxes of `image` at the quarter turn that makes its text upright. */
async function detectUprightBoxes(image: Sharp) {
  const original = await detectBoxes(image, 0);
  const isSideways = sumBy(original.boxes, box => box.height - box.width) > 0;
  const horizontal = isSideways ? await detectBoxes(image, 90) : original;
  return (await isUpsideDown(horizontal.pixels, horizontal.boxes))
    ? detectBoxes(image, horizontal.degrees + 180)
    : horizontal;
}

/** Returns the legible text of `image`, whichever way up it is. `lineCount` includes illegible lines. */
export async function recognizeText(image: Sharp) {
  const {pixels, boxes} = await detectUprightBoxes(image);
  const textBoxes: TextBox[] = [];
  for (const points of joinSplitLines(boxes.map(box => box.points))) {
    const {text, confidence} = await recognizeLineWithRetries(cropLine(pixels, points));
    if (text !== '' && confidence >= MIN_CONFIDENCE) {
      textBoxes.push({text, corners: points});
    }
  }
  return {
    textBoxes,
    lineCount: boxes.filter(box => box.width > MIN_LINE_ASPECT_RATIO * box.height).length,
  };
}
