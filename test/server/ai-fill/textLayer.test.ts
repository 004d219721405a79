import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {expect, test} from 'vitest';
import {openDocument} from '../../../server/src/ai-fill/reader/openDocument';
import {arrangeTextLayer} from '../../../server/src/ai-fill/reader/textLayer';

async function readPageText(drawPage) {
  const pdf = new PDFDocument({size: 'A5'});
  drawPage(pdf);
  pdf.end();
  const {bytes, pages} = await openDocument(await buffer(pdf));
  return arrangeTextLayer(bytes, 0, pages[0].textLayer);
}

test("a form's values join their labels, whatever order they are stored in", async () => {
  const {byRow} = await readPageText(pdf => {
    pdf.text('Issued', 40, 40).text('Expires', 40, 70);
    pdf.text('2029-04-13', 200, 70).text('2026-04-14', 200, 40);
  });

  expect(byRow).toEqual(['Issued\t2026-04-14', 'Expires\t2029-04-13']);
});

test('a change of font does not split a word', async () => {
  const {byRow} = await readPageText(pdf => {
    pdf.text('Knit', {continued: true}).font('Helvetica-Bold').text('wear');
  });

  expect(byRow).toEqual(['Knitwear']);
});

test('a diagonal watermark is left out of the rows', async () => {
  const {byRow} = await readPageText(pdf => {
    pdf.text('Reed Garments Ltd.', 40, 200).rotate(30).text('COPY', 200, 40);
  });

  expect(byRow).toEqual(['Reed Garments Ltd.']);
});

test('a word that wraps at its hyphen keeps the hyphen', async () => {
  const {byColumn} = await readPageText(pdf => pdf.text('We are a family-\nrun factory.'));

  expect(byColumn).toEqual(['We are a family-run factory.']);
});
