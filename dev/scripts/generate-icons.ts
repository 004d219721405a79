import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {MARK, PALETTES, renderMarkSvg} from '@seamlane/contract';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Seamlane/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The lane in white on transparency, with the stitch cut out. */
const SILHOUETTE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}" fill="none" stroke-linecap="round">
<mask id="lane">
<path d="${MARK.path}" stroke="white" stroke-width="${MARK.laneWidth}"/>
<path d="${MARK.path}" stroke="black" stroke-width="${MARK.stitchWidth}" stroke-dasharray="${MARK.stitchDashes}"/>
</mask>
<rect width="100%" height="100%" fill="white" mask="url(#lane)"/>
</svg>`;

function rasterizeSvg(svg: string, size: number) {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writeImage(path: string, image: sharp.Sharp) {
  await mkdir(dirname(path), {recursive: true});
  await image.toFile(path);
}

async function writeIosAsset(name: string, attributes: object, image: sharp.Sharp) {
  const contents = {
    images: [{filename: 'image.png', idiom: 'universal', ...attributes}],
    info: {author: 'xcode', version: 1},
  };
  await writeImage(`${IOS_ASSETS}/${name}/image.png`, image);
  await writeFile(`${IOS_ASSETS}/${name}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

await writeFile('src/assets/mark.svg', `${renderMarkSvg()}\n`);
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  await writeImage(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    rasterizeSvg(renderMarkSvg(), 48 * scale),
  );
}
await writeImage(
  `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_mark.png`,
  rasterizeSvg(SILHOUETTE_SVG, 576),
);
await writeImage(
  `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`,
  rasterizeSvg(SILHOUETTE_SVG, 136).extract({left: 20, top: 20, width: 96, height: 96}),
);
await writeIosAsset('LaunchMark.imageset', {scale: '3x'}, rasterizeSvg(SILHOUETTE_SVG, 432));
// The App Store rejects an icon that has an alpha channel.
await writeIosAsset(
  'AppIcon.appiconset',
  {platform: 'ios', size: '1024x1024'},
  rasterizeSvg(SILHOUETTE_SVG, 1024).flatten({background: PALETTES.light.primary}),
);
