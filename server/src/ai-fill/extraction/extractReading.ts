import {
  findingSchema,
  type DocumentKind,
  type Finding,
  type Reading,
} from '@seamlane/contract/ai-fill';
import {compact} from 'es-toolkit';
import {truncate} from 'es-toolkit/compat';
import {mergeReadings} from '../mergeReadings';
import {
  extractCertificateMentions,
  extractCertificates,
  findCertifiedStandards,
} from './certificates';
import {extractDescriptions} from './descriptions';
import {classifyDocument, isSalesDocument} from './documentKind';
import {createDocumentText, type DocumentText, type PageText} from './documentText';
import {extractLegalName} from './legalName';
import {extractCity, extractSites} from './locations';
import {extractOfferings, MATERIAL_CATEGORIES} from './offerings';
import {isSupplierDocument} from './relevance';
import {extractWorkModes} from './workModes';

const MAX_QUOTE_LENGTH = 240;

/** Consecutive pages that form one document. A PDF can bundle a licence, certificates and a brochure. */
interface Section {
  documentKind: DocumentKind;
  standard: string | undefined;
  pages: PageText[];
}

function isContinuation(
  section: Section,
  page: Omit<Section, 'pages'>,
  text: DocumentText,
): boolean {
  if (section.documentKind !== 'certificate') {
    return page.documentKind === section.documentKind;
  }
  if (page.documentKind === 'certificate') {
    return page.standard === undefined || page.standard === section.standard;
  }
  return page.documentKind === 'other' && !isSalesDocument(text);
}

function splitSections(pages: PageText[]): Section[] {
  const sections: Section[] = [];
  for (const page of pages) {
    const text = createDocumentText([page]);
    const identity = {
      documentKind: classifyDocument(text),
      standard: findCertifiedStandards(text.byRow)[0]?.name,
    };
    const section = sections.at(-1);
    if (section && isContinuation(section, identity, text)) {
      section.pages.push(page);
    } else {
      sections.push({...identity, pages: [page]});
    }
  }
  return sections;
}

function extractSalesFindings(text: DocumentText, offerings: Finding[]): Finding[] {
  const categories = offerings.filter(finding => finding.field === 'categories');
  const sellsOnlyMaterials =
    categories.length > 0 && categories.every(({value}) => MATERIAL_CATEGORIES.includes(value));
  return [
    ...extractDescriptions(text),
    ...extractWorkModes(text, sellsOnlyMaterials ? 'materials' : 'custom'),
    ...extractCertificateMentions(text),
    ...extractSites(text),
  ];
}

function extractSection({documentKind, pages}: Section): Reading {
  const text = createDocumentText(pages);
  if (!isSupplierDocument(text, documentKind)) {
    return {documentKind: 'other', findings: []};
  }
  const legalName = extractLegalName(text);
  const offerings = extractOfferings(text, documentKind);
  const findings = [
    ...compact([legalName, extractCity(text, documentKind, legalName)]),
    ...offerings,
    ...(documentKind === 'certificate' ? extractCertificates(text) : []),
    ...(documentKind === 'other' ? extractSalesFindings(text, offerings) : []),
  ];
  // A value that the profile would refuse, such as a MOQ of 0, is a misreading.
  const validFindings = findings.flatMap(finding => {
    const quote = truncate(finding.quote.replace(/\s+/g, ' '), {
      length: MAX_QUOTE_LENGTH,
      omission: '…',
    });
    return findingSchema.safeParse({...finding, quote}).data ?? [];
  });
  return {documentKind, findings: validFindings};
}

/** Extracts profile values from the text of one file. */
export function extractReading(pages: PageText[]): Reading {
  return mergeReadings(splitSections(pages).map(extractSection));
}
