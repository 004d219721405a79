import type {WorkModeKind} from '@seamlane/contract';
import type {Finding} from '@seamlane/contract/ai-fill';
import {groupBy, maxBy, minBy, sortBy, sumBy, uniq, uniqBy} from 'es-toolkit';
import {maskNames} from './companyNames';
import {isHeading, splitSentences, type DocumentText} from './documentText';
import {compileKeywords, findOccurrences, maskMatches, type Occurrence} from './keywords';
import {isNegated} from './negation';
import {findTerms, type Term} from './terms';
import {
  isTableHeader,
  joinStackedLabels,
  labelModeColumns,
  labelTableRows,
  moveLabelUnit,
} from './termTables';

/** In matching order: a phrase that one mode matches is hidden from the modes after it. */
const MODE_KEYWORDS: [WorkModeKind, RegExp][] = [
  [
    'branded_ready_stock',
    compileKeywords(
      '(现货|库存款?|空白款)[^\\d，。；,;:：\\t、]{0,4}?(贴牌|[换改贴]标|印[标字花]|绣[标字花]|加印|logo|定制)(定制)?',
      '(贴牌|品牌|换标)现货|贴牌(?=起订)|轻定制|logo 定制|(加印?|印) logo',
      '^\\P{L}*(贴牌|private label)(?=[:：\\t])',
      '(branded|customi[sz]ed|private label|relabell?ed|printed) (ready )?(stock|blanks)',
      '((ready|in) )?(stock|blanks?)( \\w+){0,2} (with|\\+) (\\w+ ){0,3}(logos?|labels?|brand(ing)?|prints?)',
      '(custom )?(logos?|labels?|branding|relabell?ing)( \\w+)? (on|of|to) (our )?((ready|in) )?(stock|blanks?)',
    ),
  ],
  [
    'materials',
    compileKeywords(
      '(面辅?料|辅料|包装材料|包材|布料)(供应|销售|批发|订单|现货|定[制织做染])',
      '(现货|定[制织])(面料|辅料)',
      '^\\P{L}*(面辅?料|辅料|包装材料)(?=[^\\d]{0,8}(起订|\\d+[^\\d\\s]{1,2}起))',
      '(fabrics?|materials?|trims|packaging) (supply|sales|orders?|only)',
      '^\\P{L}*(fabrics?|materials|trims)(?=[^\\d]{0,24}(moq|minimum))',
    ),
  ],
  [
    'ready_stock',
    compileKeywords(
      '现货|库存款|批发(?!价(?![目格]?[表单])|市场|商|部)',
      '(ready|in) stock|stock|ready (to ship|made)|off the shelf',
      'wholesale(?! price(?! list))|blanks',
    ),
  ],
  [
    'custom',
    compileKeywords(
      '[定订][制做](?!包装)|来[样图料]|大货|代工|贴牌(加工|生产)|包工包料|订单生产',
      '[o0][ed]m|custom(i[sz]ed|i[sz]ation)?(?! (packaging|labels?))|made? to order',
      'make to order|bespoke|bulk|cut (and|&) sew|full package',
    ),
  ],
];

interface ModeMention extends Occurrence {
  kind: WorkModeKind;
}

interface AssignedTerm extends Term {
  kind: WorkModeKind;
  quote: string;
  /** A sentence states the term for this mode by name, rather than a table row or its section. */
  isExplicit: boolean;
}

function findModes(sentence: string): ModeMention[] {
  const mentions: ModeMention[] = [];
  let remainingText = maskNames(sentence);
  for (const [kind, pattern] of MODE_KEYWORDS) {
    mentions.push(
      ...findOccurrences(remainingText, pattern).map(occurrence => ({...occurrence, kind})),
    );
    remainingText = maskMatches(remainingText, pattern);
  }
  const offeredModes = sortBy(
    mentions.filter(mention => !isNegated(mention)),
    ['index'],
  );
  // In "Ready stock: 50 pcs, bulk discounts, ships in 3 days", the label decides.
  const [label = '', ...values] = sentence.split(/[:：]/);
  const labelModes = offeredModes.filter(mode => mode.index < label.length);
  return values.length === 1 && labelModes.length > 0 && !/\d\d/.test(label)
    ? labelModes.slice(0, 1)
    : offeredModes;
}

/** Returns the mode that a term follows, or precedes as in "500 pcs for custom orders". */
function selectMode(term: Term, modes: ModeMention[], sentence: string): ModeMention | undefined {
  const precedingMode = modes.findLast(mode => mode.index <= term.index);
  const followingMode = modes.find(mode => mode.index > term.index);
  const refersForward =
    followingMode &&
    /^[\d,]*[^,，]{0,30}(?:\b(?:for|on) (?:\w+ )?|[(（])$/.test(
      sentence.slice(term.index, followingMode.index),
    );
  return refersForward ? followingMode : (precedingMode ?? followingMode);
}

/** Assigns each term to a mode in its sentence, or else to the last mode of its section. */
function assignTerms(lines: string[], defaultKind: WorkModeKind): AssignedTerm[] {
  const assignedTerms: AssignedTerm[] = [];
  const labelledLines = labelTableRows(
    labelModeColumns(lines, row =>
      uniqBy(row.split('\t').flatMap(findModes), mode => mode.kind).map(mode => mode.text),
    ),
  );
  let sectionKind: WorkModeKind | undefined;

  for (const [lineIndex, line] of labelledLines.entries()) {
    if (isHeading(line)) {
      sectionKind = undefined;
    }
    for (const sentence of splitSentences(line)) {
      const modes = findModes(sentence);
      const isTableRow = line !== lines[lineIndex];
      const quote = isTableRow ? (lines[lineIndex] ?? '') : sentence;
      const terms = findTerms(sentence, uniqBy(modes, mode => mode.kind).length);
      if (modes.length === 0 && terms.some(term => term.hasMaterialUnit)) {
        sectionKind = 'materials';
      }
      const sentenceTerms = terms.map(term => ({
        ...term,
        quote,
        isExplicit: modes.length > 0 && !isTableRow,
        kind: selectMode(term, modes, sentence)?.kind ?? sectionKind ?? defaultKind,
      }));
      // In "MOQ 500 per style, from 200 per colour", the first quantity is the order's.
      assignedTerms.push(...uniqBy(sentenceTerms, term => `${term.kind}:${term.name}`));
      sectionKind = modes.at(-1)?.kind ?? sectionKind;
    }
  }
  return assignedTerms;
}

/** Without an explicit term, a mode has the lowest MOQ and the longest dispatch time of its rows. */
function selectTerm(modeTerms: AssignedTerm[], name: Term['name']): AssignedTerm | undefined {
  const terms = modeTerms.filter(term => term.name === name);
  const selectExtreme = name === 'moq' ? minBy : maxBy;
  return terms.find(term => term.isExplicit) ?? selectExtreme(terms, term => term.value);
}

function buildFindings(terms: AssignedTerm[]): Finding<'workModes'>[] {
  return Object.entries(groupBy(terms, term => term.kind)).map(([kind, modeTerms]) => {
    const moq = selectTerm(modeTerms, 'moq');
    const dispatchDays = selectTerm(modeTerms, 'dispatchDays');
    return {
      field: 'workModes',
      value: {
        kind: kind as WorkModeKind,
        moq: moq?.value ?? null,
        dispatchDays: dispatchDays?.value ?? null,
      },
      quote: uniq([moq, dispatchDays].flatMap(term => term?.quote ?? [])).join(' … '),
    };
  });
}

/** Reads the page both as columns and as a table, and keeps the reading that completes more modes. */
export function extractWorkModes(
  text: DocumentText,
  defaultKind: WorkModeKind,
): Finding<'workModes'>[] {
  const readings = [joinStackedLabels(text.paragraphs), text.byRow].map(lines =>
    buildFindings(assignTerms(lines.map(moveLabelUnit), defaultKind)),
  );
  const countValues = ({value}: Finding<'workModes'>) =>
    Object.values(value).filter(part => part !== null).length;
  // The first reading wins a tie.
  const rankedReadings = text.byRow.some(isTableHeader) ? readings.toReversed() : readings;
  return maxBy(rankedReadings, findings => sumBy(findings, countValues)) ?? [];
}
