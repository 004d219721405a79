import {PDFiumLibrary} from '@hyzyla/pdfium';

/** Returns each page's text, with whitespace collapsed, and its images as they are encoded. */
export async function readPdfPages(bytes: Buffer) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText().replace(/\s+/g, ' ');
    const images = [];
    for (const object of page.objects()) {
      if (object.type === 'image') {
        const {width, height, data} = await object.getImageDataRaw();
        images.push({width, height, data: Buffer.from(data)});
      }
    }
    pages.push({text, images});
  }
  document.destroy();
  library.destroy();
  return pages;
}
