import {CATEGORIES, SERVICES, type Category, type Service} from '@seamlane/contract';
import type {DocumentKind, Finding} from '@seamlane/contract/ai-fill';
import {partition, takeWhile} from 'es-toolkit';
import {maskNames} from './companyNames';
import {isHeading, splitSentences, type DocumentText} from './documentText';
import {compileKeywords, findOccurrences, type Occurrence} from './keywords';
import {isNegated} from './negation';
import {isTableHeader} from './termTables';
import {CATEGORY_KEYWORDS, SERVICE_KEYWORDS} from './vocabulary';

export const MATERIAL_CATEGORIES: Category[] = ['fabric', 'trims', 'packaging'];
/** The services that a business scope lists only when the business performs them. */
const LICENSED_SERVICES: Service[] = ['dyeing', 'washing', 'printing', 'embroidery'];

/** In "卫衣布", "denim blue" and "shirt dress", the garment only qualifies the next word. */
const QUALIFIED_NOUN = compileKeywords(
  '^[衫子]?专?用?(面料|布|辅料|拉链|[纽钮]扣|吊牌|包装|卡头|蓝|裙)',
  '^ (fabrics?|zippers?|buttons?(?! (down|up))|labels?|packaging|hangers?|blue|dress(es)?)',
  '^ (poplin|twill|crepe|melton|(inter)?linings?|yarns?)',
);
const INTENDED_USE = compileKeywords(
  '适?用于|适合',
  '(suitable|ideal|perfect|used) (for|in|on)',
  '(fabric|trim|(?<!(private|white|own) )label|zipper|button|packaging)s? for|end uses?|applications?',
);
/** In "made of organic fabric" and "fabric sourcing", the material is not a product. */
const COMPONENT_PREFIX = compileKeywords(
  '采用|选用|使用|精选|含|配|定制$|来料',
  'made (of|from|with)|with|using|use|custom(i[sz]ed)? $|branded $|(?<=made.*)including',
);
const COMPONENT_SUFFIX = compileKeywords(
  '^(采购|代采|寻源|开发|成分|检验|仓|卫衣|外套|开衫|夹克|连帽|衫)',
  '^ (sourcing|inspection|development|composition|weight|hood\\w+|jackets?|down|up|holes?)',
  '^ (\\w+\\s)?machines?',
);
const PRODUCT_LIST = compileKeywords(
  '主营|产品|供应|销售|经营',
  'products?|suppl(y|ies)|sell|sales|what we make',
);
/** In "印花T恤", the process describes a product. */
const PRODUCT_SUFFIX = compileKeywords('^(t恤|卫衣|衬衫|连衣裙|面料|布|牛仔|线)');
/** An audit report mentions gloves, uniforms and fabric as it describes the workplace. */
const WORKPLACE = compileKeywords('员工|工人|车间|仓库|workers?|employees?|workshop|warehouse');
const PRODUCTION = compileKeywords('生产|产品|主营|(produc|manufactur|speciali)[a-z]+|makes?');
const AUDIT_FINDINGS_HEADING = compileKeywords(
  '^\\P{L}*(问题点|不符合项|审核发现|((summary of|audit|legal|key) )?(findings|non compliances|non conformities))',
);
const SCOPE_ITEM_END = /(?<=制造|销售|批发|零售)[，,]/;
const BULLET = /^\P{L}/u;
const MANUFACTURING = /制造|生产|加工|织造/;
const SCOPE_LABEL = compileKeywords(
  '经 营 范 围|一般(经营)?项目',
  'business scope|(scope|nature) of business',
);

interface Statement {
  sentence: string;
  /** The heading or label above the sentence, or above its list. */
  heading: string;
}

interface Mention<Code> extends Occurrence, Statement {
  code: Code;
}

function listStatements(paragraphs: string[]): Statement[] {
  const statements: Statement[] = [];
  let heading = '';
  for (const paragraph of paragraphs) {
    statements.push(...splitSentences(paragraph).map(sentence => ({sentence, heading})));
    if (isHeading(paragraph) || /[:：]$/.test(paragraph)) {
      heading = paragraph;
    } else if (!BULLET.test(paragraph)) {
      heading = '';
    }
  }
  return statements;
}

/** A business scope lists everything that a business may sell. Its first item and what it makes are its trade. */
function listScopeStatements(paragraphs: string[]): Statement[] {
  const scopeIndex = paragraphs.findIndex(paragraph => SCOPE_LABEL.test(paragraph));
  const items = listStatements(
    scopeIndex < 0
      ? []
      : paragraphs.slice(scopeIndex).flatMap(paragraph => paragraph.split(SCOPE_ITEM_END)),
  ).filter(({sentence}) =>
    /制造|生产|加工|织造|销售|批发|零售|manufactur|production|sale/i.test(maskNames(sentence)),
  );
  return items.filter(({sentence}, index) => index === 0 || MANUFACTURING.test(sentence));
}

function listOfferingStatements(paragraphs: string[], documentKind: DocumentKind): Statement[] {
  switch (documentKind) {
    case 'licence':
      return listScopeStatements(paragraphs);
    case 'certificate':
      return listStatements(
        takeWhile(paragraphs, paragraph => !AUDIT_FINDINGS_HEADING.test(paragraph)),
      ).filter(({sentence}) => !WORKPLACE.test(sentence) || PRODUCTION.test(sentence));
    case 'other':
      return listStatements(paragraphs.filter(paragraph => !isTableHeader(paragraph)));
  }
}

function findMentions<Code extends string>(
  statements: Statement[],
  codes: readonly Code[],
  keywords: Record<Code, RegExp>,
): Mention<Code>[] {
  return statements.flatMap(statement => {
    const text = maskNames(statement.sentence);
    return codes
      .flatMap(code =>
        findOccurrences(text, keywords[code]).map(occurrence => ({
          ...occurrence,
          ...statement,
          code,
        })),
      )
      .filter(({heading, before, after}) => !isNegated({before: `${heading} ${before}`, after}))
      .map(mention => ({...mention, after: mention.after.split('\t')[0] ?? ''}));
  });
}

function selectCategories(
  statements: Statement[],
  documentKind: DocumentKind,
): Mention<Category>[] {
  const [materials, garments] = partition(
    findMentions(statements, CATEGORIES, CATEGORY_KEYWORDS),
    ({code}) => MATERIAL_CATEGORIES.includes(code),
  );
  const madeGarments = garments.filter(
    ({before, after}) => !QUALIFIED_NOUN.test(after) && !INTENDED_USE.test(before),
  );
  const soldMaterials = materials.filter(({heading, before, after}) => {
    if (COMPONENT_PREFIX.test(before) || COMPONENT_SUFFIX.test(after)) {
      return false;
    }
    const isListedProduct =
      PRODUCT_LIST.test(`${heading} ${before} ${after.slice(0, 8)}`) || documentKind === 'licence';
    return madeGarments.length === 0 || isListedProduct;
  });
  return [...madeGarments, ...soldMaterials];
}

function selectServices(statements: Statement[], documentKind: DocumentKind): Mention<Service>[] {
  const codes = {licence: LICENSED_SERVICES, certificate: [], other: SERVICES}[documentKind];
  return findMentions(statements, codes, SERVICE_KEYWORDS).filter(
    ({after}) => !PRODUCT_SUFFIX.test(after),
  );
}

/** Finds the product categories and services that the supplier offers. */
export function extractOfferings(
  {paragraphs}: DocumentText,
  documentKind: DocumentKind,
): Finding<'categories' | 'services'>[] {
  const statements = listOfferingStatements(paragraphs, documentKind);
  return [
    ...selectCategories(statements, documentKind).map(({code, sentence}) => ({
      field: 'categories' as const,
      value: code,
      quote: sentence,
    })),
    ...selectServices(statements, documentKind).map(({code, sentence}) => ({
      field: 'services' as const,
      value: code,
      quote: sentence,
    })),
  ];
}
