import type {DocumentKind} from '@seamlane/contract/ai-fill';
import {findCertifiedStandards} from './certificates';
import type {DocumentText} from './documentText';
import {compileKeywords, countDistinctMatches} from './keywords';
import {CATEGORY_KEYWORDS, SERVICE_KEYWORDS} from './vocabulary';

const TITLE_ROW_COUNT = 5;
/** Without a trade word, a product or service scores 1 and a supply word scores 2. */
const MIN_SCORE = 3;

/** Titles and openings of documents that name companies and garments without describing the supplier. */
const UNRELATED_TITLE = compileKeywords(
  '^[^，。：:]{0,20}(发票|收据|回单|对账单|合同书?|协议书?|简历|招聘(启事|简章)?|采购订?单|装箱单|送货单|工艺单|检测报告|说明书|邀请函)([(（].*[)）])?$',
  '^[^,.:]{0,20}(invoice|receipt|purchase order|packing list|bill of lading|contract|agreement)( (no|#).*)?$',
  '^(curriculum vitae|r[ée]sum[ée]|tech pack)$|(test report|user (guide|manual)|invitation)$',
  '本报讯|记者|^by .{0,40}(reporter|correspondent|editor)',
  '(培训|结业|毕业|内审员)(合格|资格)?证书|certificate of (completion|attendance|training)',
);

const TRADE_WORD = compileKeywords(
  '服[装裝饰飾]|[制製成]衣|时装|纺织|针织|梭织|织造|面料|布[业行]|辅料',
  'garments?|apparels?|clothing|textiles?|tekstil|fashions?|fabrics?|knit(s|ted|ting)?|woven|sewing',
  '(knit|sports|active|swim|under|outer|work|head|sleep|kids|mens|womens|street) wear',
);

/** Other trades use these words too, as they do "bags", "jacket" and "printing". */
const SUPPLY_WORD = compileKeywords(
  '起[订批做]|现货|交期|定制|批发|厂',
  'moq|lead time|ready stock|pcs|factory|manufacturer|wholesale|price list|cotton|polyester',
);

/** Returns whether a document is about an apparel supplier. Any other document proposes nothing. */
export function isSupplierDocument(
  {byRow, byColumn}: DocumentText,
  documentKind: DocumentKind,
): boolean {
  const titleCells = byRow.slice(0, TITLE_ROW_COUNT).flatMap(row => row.split('\t'));
  if (titleCells.some(cell => UNRELATED_TITLE.test(cell))) {
    return false;
  }
  const text = byColumn.join('\n');
  const offeringCount = Object.values({...CATEGORY_KEYWORDS, ...SERVICE_KEYWORDS}).filter(pattern =>
    pattern.test(text),
  ).length;
  return (
    documentKind === 'licence' ||
    (documentKind === 'certificate' && findCertifiedStandards(byRow).length > 0) ||
    TRADE_WORD.test(text) ||
    offeringCount + 2 * countDistinctMatches(text, SUPPLY_WORD) >= MIN_SCORE
  );
}
