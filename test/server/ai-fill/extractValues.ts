import {summarizeFindings} from '../../../dev/support/summarizeFindings';
import {createPageText} from '../../../server/src/ai-fill/extraction/documentText';
import {extractReading} from '../../../server/src/ai-fill/extraction/extractReading';

export const LICENCE = '营业执照\n法定代表人 沈立群\n注册资本 壹佰万元\n';
export const CERTIFICATE = 'GRS Certificate\nCertificate No. 1204\n';

/** Each page gets a last line that marks it as an apparel document. */
export function extractValues(...pageTexts) {
  const pages = pageTexts.map(text => createPageText(`${text}\nTrade: apparel`));
  return summarizeFindings(extractReading(pages).findings);
}
