import {writeFile} from 'node:fs/promises';
import type {LabelKey} from '@seamlane/contract';
import {
  buildMeasurementTable,
  COMPONENT_FIELDS,
  COMPONENT_SECTIONS,
  formatLength,
  formatLogoSize,
  formatTechPackChange,
  formatTolerance,
  getMeasurementKey,
  indexChanges,
  listTechPackChanges,
  splitTextLines,
  type ComponentSection,
  type MeasurementTable,
  type TechPackChange,
} from '@seamlane/contract/tech-packs';
import {chunk, partition} from 'es-toolkit';
import PDFDocument from 'pdfkit';
import {translateLabel} from '../../platform/translator';
import {COLORS, drawTextSection, PageFlow} from './flow';
import {drawOverview, drawPageFrames} from './frame';
import {prepareImages, type PrintImage} from './images';
import type {PdfJob, PdfSource} from './source';
import {drawTableSection} from './table';
import {translate} from './texts';
import {drawTileSection} from './tiles';

interface Rendering extends PdfSource {
  flow: PageFlow;
  changes: TechPackChange[];
  images: Map<string, PrintImage>;
  getLabel: (key: LabelKey) => string;
}

const MAX_PORTRAIT_SIZES = 8;
const MAX_LANDSCAPE_SIZES = 14;
const MIN_POINT_WIDTH = 126;
const MAX_VALUE_WIDTH = 58;
const MAX_LISTED_CHANGES = 16;
const COMPONENT_WIDTH_RATIOS = {name: 0.2, specification: 0.4, colour: 0.19, placement: 0.21};

function drawChanges({flow, baseline, changes, language}: Rendering): void {
  if (!baseline) {
    return;
  }
  // A removal has nothing left to highlight, so it is always listed.
  const [listed, omitted] = partition(
    [...changes.entries()],
    ([index, {kind}]) => index < MAX_LISTED_CHANGES || kind === 'removed',
  );
  drawTextSection(flow, translate(language, 'changesSince', {version: baseline.version}), [
    ...listed.map(([, change]) => ({
      text: formatTechPackChange(change, language),
      isChanged: true,
    })),
    ...(omitted.length > 0
      ? [{text: translate(language, 'moreChanges', {total: omitted.length})}]
      : []),
  ]);
}

function drawProse(
  {flow, content, changes, getLabel}: Rendering,
  section: 'fit' | 'construction',
): void {
  const changedLines = indexChanges(changes, section);
  const paragraphs = splitTextLines(content[section]).map((text, index) => ({
    text,
    isChanged: changedLines.has(index),
  }));
  drawTextSection(flow, getLabel(`techPackSection.${section}`), paragraphs);
}

/** Sizes that do not fit across one page are split evenly over several tables. */
function drawMeasurements(
  {flow, changes, language, unit, getLabel}: Rendering,
  table: MeasurementTable,
): void {
  if (table.sizes.length === 0) {
    return;
  }
  const changedCells = indexChanges(changes, 'measurements');
  const title = translate(language, 'measurementsIn', {unit: `lengthUnit.${unit}`});
  const tableCount = Math.ceil(table.sizes.length / MAX_LANDSCAPE_SIZES);
  for (const sizes of chunk(table.sizes, Math.ceil(table.sizes.length / tableCount))) {
    const valueColumnCount = sizes.length + 1;
    const width = Math.min(MAX_VALUE_WIDTH, (flow.width - MIN_POINT_WIDTH) / valueColumnCount);
    const valueColumn = {width, align: 'center'} as const;
    const columns = [
      {
        heading: getLabel('techPackField.point'),
        width: flow.width - valueColumnCount * width,
        isBold: true,
      },
      {...valueColumn, heading: getLabel('techPackField.tolerance'), color: COLORS.mutedOnRaised},
      ...sizes.map(size => ({...valueColumn, heading: size})),
    ];
    const rows = table.rows.map(({point, tolCm, valuesCm}) => [
      {text: point},
      {text: formatTolerance(tolCm, unit), isChanged: changedCells.has(getMeasurementKey(point))},
      ...sizes.map(size => {
        const valueCm = valuesCm[table.sizes.indexOf(size)] ?? null;
        return {
          text: valueCm === null ? '–' : formatLength(valueCm, unit),
          isChanged: changedCells.has(getMeasurementKey(point, size)),
        };
      }),
    ]);
    drawTableSection(flow, title, columns, rows);
  }
}

function drawComponents(
  {flow, content, changes, getLabel}: Rendering,
  section: ComponentSection,
): void {
  const changedRows = indexChanges(changes, section);
  const columns = COMPONENT_FIELDS.map(field => ({
    heading: getLabel(`techPackField.${field}`),
    width: flow.width * COMPONENT_WIDTH_RATIOS[field],
    isBold: field === 'name',
  }));
  const rows = content[section].map((component, index) =>
    COMPONENT_FIELDS.map(field => ({text: component[field], isChanged: changedRows.has(index)})),
  );
  drawTableSection(flow, getLabel(`techPackSection.${section}`), columns, rows);
}

function drawLogos({flow, content, changes, images, language, getLabel}: Rendering): void {
  const changedLogos = indexChanges(changes, 'logos');
  const tiles = content.logos.map((logo, index) => ({
    file: logo.file,
    image: images.get(logo.fileId),
    heading: logo.placement,
    details: [getLabel(`logoMethod.${logo.method}`), formatLogoSize(logo, language), logo.colour],
    isChanged: changedLogos.has(index),
  }));
  drawTileSection(flow, getLabel('techPackSection.logos'), tiles, {
    minTileWidth: 125,
    imageHeight: 96,
    language,
  });
}

function drawArtwork({flow, content, changes, images, language, getLabel}: Rendering): void {
  const changedArtwork = indexChanges(changes, 'artwork');
  const tiles = content.artwork.map(({file, source, caption}, index) => ({
    file,
    image: images.get(file.id),
    heading: caption || file.name,
    details: [getLabel(`artworkSource.${source}`)],
    isChanged: changedArtwork.has(index),
  }));
  drawTileSection(flow, getLabel('techPackSection.artwork'), tiles, {
    minTileWidth: 170,
    imageHeight: 150,
    language,
  });
}

function drawSections(rendering: Rendering, table: MeasurementTable): void {
  const {flow, order, note, images, language} = rendering;
  drawOverview(
    flow,
    rendering,
    table.sizes,
    order.picture ? images.get(order.picture.id) : undefined,
  );
  drawTextSection(
    flow,
    translate(language, 'note'),
    splitTextLines(note).map(text => ({text})),
  );
  drawChanges(rendering);
  drawProse(rendering, 'fit');
  drawMeasurements(rendering, table);
  COMPONENT_SECTIONS.forEach(section => drawComponents(rendering, section));
  drawProse(rendering, 'construction');
  drawLogos(rendering);
  drawArtwork(rendering);
}

export async function renderPdf({source, imagePaths, outputPath}: PdfJob): Promise<void> {
  const {order, version, content, baseline, language} = source;
  const table = buildMeasurementTable(content.measurements);
  const document = new PDFDocument({
    size: 'A4',
    layout: table.sizes.length > MAX_PORTRAIT_SIZES ? 'landscape' : 'portrait',
    margin: 0,
    bufferPages: true,
    lang: language,
    info: {
      Title: `${order.reference} ${order.title} · ${translate(language, 'version', {version})}`,
      Creator: 'Seamlane',
    },
  });
  const rendering: Rendering = {
    ...source,
    flow: new PageFlow(document),
    changes: baseline ? listTechPackChanges(baseline.content, content, source) : [],
    images: await prepareImages(imagePaths),
    getLabel: key => translateLabel(language, key),
  };
  drawSections(rendering, table);
  drawPageFrames(rendering.flow, source);
  document.end();
  await writeFile(outputPath, document);
}
