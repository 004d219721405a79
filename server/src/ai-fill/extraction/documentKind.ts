import type {DocumentKind} from '@seamlane/contract/ai-fill';
import {findCertifiedStandards} from './certificates';
import type {DocumentText} from './documentText';
import {compileKeywords, countDistinctMatches} from './keywords';

const MIN_LICENCE_MARKERS = 3;
const MIN_CERTIFICATE_MARKERS = 2;
const TITLE_LINE_COUNT = 3;
/** A registration prints its authority and number above its title. */
const LETTERHEAD_LINE_COUNT = 7;

/** The title of a registration outside China, which shares few fields with the others. */
const REGISTRATION_TITLE = compileKeywords(
  'certificate of (incorporation|activity|business registration)$|^(e )?trade licen[cs]e$',
  '(business|enterprise|company|branch|udyam) registration certificate$|^form gst reg',
  '^importer exporter code$',
);

/** Each marker is one printed field, in its various wordings. */
const LICENCE_MARKERS = [
  compileKeywords(
    '营 业 执 照|business (licen[cs]e|registration)|trade licen[cs]e',
    'certificate of incorporation',
  ),
  compileKeywords('社会信用代码|注 册 号|social credit code|(registration|licen[cs]e) (no|number)'),
  compileKeywords(
    '法 定 代 表 人|经 营 者|执行事务合伙人|投 资 人|legal representative|proprietor',
  ),
  compileKeywords('注 册 资 [本金]|组 成 形 式|registered capital'),
  compileKeywords('经 营 范 围|business scope|(scope|nature) of business'),
  compileKeywords('登 记 机 关|市场监督管理|工商行政管理|registration authority|registrar'),
  compileKeywords('住 所|[经营][营业]场所|domicile|registered (address|office)'),
];

const CERTIFICATE_MARKERS = [
  compileKeywords(
    '证 书|(审核|验厂|审计)(报告|摘要|结果)|certificate|zertifikat',
    '(audit|monitoring|assessment) (report|summary|result)',
  ),
  compileKeywords(
    '(证书|报告|注册)(编号|号)',
    '(certificate|certification|report|audit|licen[cs]e|registration) (no|number|id|reference)',
    '(amfori|monitoring|site) (id|reference)',
  ),
  compileKeywords(
    '兹 证 明|特此证明|获证(组织|企业|单位)|受审核方|certif(y|ies) that|declares that',
    '(awarded|issued|granted) to|is granted|auditee|monitored party|holder',
  ),
  compileKeywords(
    '(发证|颁证|签发|审核)日期|(发证|认证|审核)机构|issued (by|on)',
    'date of (issue|audit)|(issue|audit) (date|company)|certification body',
  ),
  compileKeywords(
    '有效期|到期日|valid (until|till|through|thru|to|from)|expir(y|es|ation)|validity',
  ),
];

const SALES_MARKER = compileKeywords(
  '起订|起批|[司业厂]简介|关于我们|主营|报价单|价格表|价目表|合作方式|我们|本厂|我司',
  'moq|oem|minimum order|about us|price list|lead time',
  'our (products|services|factory|certificat\\w+)|we (are|make|offer|produce|hold)',
  'company profile',
);

export function classifyDocument({byRow}: DocumentText): DocumentKind {
  const text = byRow.join('\n');
  const countMarkers = (markers: RegExp[]) => markers.filter(marker => marker.test(text)).length;
  const licenceMarkerCount = countMarkers(LICENCE_MARKERS);
  const hasStandardInTitle = findCertifiedStandards(byRow.slice(0, TITLE_LINE_COUNT)).length > 0;
  const certificateMarkerCount = countMarkers(CERTIFICATE_MARKERS) + (hasStandardInTitle ? 1 : 0);
  // A brochure can quote a few fields of a licence or a certificate.
  const extraMarkerCount = 2 * countDistinctMatches(text, SALES_MARKER);
  const hasRegistrationTitle = byRow
    .slice(0, LETTERHEAD_LINE_COUNT)
    .some(row => REGISTRATION_TITLE.test(row));

  if (
    hasRegistrationTitle ||
    licenceMarkerCount >= Math.max(MIN_LICENCE_MARKERS + extraMarkerCount, certificateMarkerCount)
  ) {
    return 'licence';
  }
  return certificateMarkerCount >= MIN_CERTIFICATE_MARKERS + extraMarkerCount
    ? 'certificate'
    : 'other';
}

export function isSalesDocument({byRow}: DocumentText): boolean {
  return byRow.some(line => SALES_MARKER.test(line));
}
