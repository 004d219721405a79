import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {openDocument} from '../../server/src/ai-fill/reader/openDocument';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
);

export const LICENCE_LINES = [
  '营业执照',
  '名    称    嘉兴禾序制衣有限公司',
  '类    型    有限责任公司',
  '住    所    浙江省嘉兴市中山路18号',
  '法定代表人    沈立群',
  '经营范围    服装制造；服装辅料销售',
];

export const BROCHURE_LINES = [
  '嘉兴禾序制衣有限公司',
  '公司简介',
  '工厂成立于2012年，现有员工160人，已通过BSCI验厂。',
  '主营产品：T恤、卫衣，不做童装',
  '服务：打样、绣花',
  '定制生产：起订量300件，交期20-25天',
  '现货批发：50件起批',
];

/** Returns a PDF with a text layer. Each element of `pages` is the lines of one page. */
export function createTextPdf(pages, options = {}) {
  const pdf = new PDFDocument({size: 'A5', margin: 36, autoFirstPage: false, ...options});
  for (const lines of pages) {
    pdf.addPage().font(FONT_PATH).fontSize(13).text(lines.join('\n'), {lineGap: 10});
  }
  pdf.end();
  return buffer(pdf);
}

/** Returns a JPEG of a printed page that lies on a table, turned by `degrees`. */
export async function createDocumentPhoto(lines, degrees) {
  const {pages} = await openDocument(await createTextPdf([lines]));
  return pages[0].image
    .rotate(degrees, {background: 'saddlebrown'})
    .linear(0.8, 10)
    .blur(1)
    .jpeg({quality: 70})
    .toBuffer();
}
