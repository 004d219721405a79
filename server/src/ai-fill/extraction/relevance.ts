import type {DocumentKind} from '@seamlane/contract/ai-fill';
import {findCertifiedStandards} from './certificates';
import type {DocumentText} from './documentText';
import {compileKeywords, countDistinctMatches} from './keywords';
import {CATEGORY_KEYWORDS, SERVICE_KEYWORDS} from './vocabulary';

const TITLE_ROW_COUNT = 5;
const MIN_LISTED_OFFERINGS = 3;
const MIN_ORDER_TERMS = 2;

/** Titles and openings of documents that name companies and garments without describing the supplier. */
const UNRELATED_TITLE = compileKeywords(
  '^[^，。：:]{0,20}(发票|收据|回单|对账单|合同书?|协议书?|简历|招聘(启事|简章)?|采购订?单|装箱单|送货单|工艺单|检测报告|说明书|邀请函)([(（].*[)）])?$',
  '^[^,.:]{0,20}(invoice|receipt|purchase order|packing list|bill of lading|contract|agreement)( (no|#).*)?$',
  '^(curriculum vitae|r[ée]sum[ée]|tech pack)$|(test report|user (guide|manual)|invitation)$',
  '本报讯|记者|^by .{0,40}(reporter|correspondent|editor)',
  '(培训|结业|毕业|内审员)(合格|资格)?证书|certificate of (completion|attendance|training)',
);

const TRADE_WORD = compileKeywords(
  '服[装裝饰飾]|[制製成]衣|时装|纺织|针织|梭织|织造|面料|[布袜帽]业|布行|制[袋帽]|印染|辅料',
  'garments?|apparels?|clothing|textiles?|tekstil|fashions?|fabrics?|knit(s|ted|ting)?|woven|sewing',
  '(knit|sports|active|swim|under|outer|work|head|sleep|kids|mens|womens|street) wear',
);

/** "Bags", "jacket" and "printing" are offerings only beside one of these words, or in a list. */
const SELLER_WORD = compileKeywords(
  '生产|加工|[主专]营|供应|承接|定制|批发|厂',
  'factory|manufactur[a-z]+|makers?|we make|suppliers?|exporters?|wholesalers?|wholesale|price list|catalog(ue)?',
);
const ORDER_TERM = compileKeywords(
  '起[订批做]|现货|交期|定制',
  'moq|oem|lead time|ready stock|pcs',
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
  const orderTermCount = countDistinctMatches(text, ORDER_TERM);
  const isSelling = SELLER_WORD.test(text) || orderTermCount > 0;
  return (
    documentKind === 'licence' ||
    (documentKind === 'certificate' && findCertifiedStandards(byRow).length > 0) ||
    TRADE_WORD.test(text) ||
    offeringCount >= (isSelling ? 1 : MIN_LISTED_OFFERINGS) ||
    orderTermCount >= MIN_ORDER_TERMS
  );
}
