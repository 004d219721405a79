import {compileKeywords} from './keywords';

/** Words that introduce the supplier's own name. */
export const HOLDER_LABELS = [
  '(企业|公司|单位|字号|工厂|供应商|组织)?名 称|^称|兹 证 明|获证(组织|企业|单位)',
  '持证(人|单位|企业)|证书持有[人者]|受审核(方|单位|企业)|申请(人|单位)|授予|颁发给',
  '供应商|供方|报价(单位|方)',
  'the company|(certif(y|ies|ied)|declares?|confirms?|attests?) that',
  '(awarded|issued|granted|presented) to|system of|(certificate )?holder',
  'certified (company|organi[sz]ation)',
  '(site|company|business|facility|factory|producer|supplier|organi[sz]ation|enterprise|firm|legal|trade) name',
  'name of (the )?(company|business|enterprise|firm|factory|organi[sz]ation)|auditee|monitored party',
  '^(name|producer|facility|company|site|supplier|seller)(?=\\s*([:：\\t]|$))',
];

/** Words that introduce the name of an issuer, a customer or another business. */
export const OTHER_PARTY_LABELS = [
  '(发证|认证|审核|检测|颁发|签发)(机构|单位|公司)',
  '(客户|买方|需方|采购[方商]|委托(方|单位)|收货单位|合作品牌|合作伙伴)(名称|包括|有)?',
  '^致(?=[:：])|开户行|股东',
  '(issued|certified|audited|accredited|conducted|monitored|requested|verified) by',
  '(printed|designed|translated|imported|distributed|organi[sz]ed) by',
  '(certification|issuing|accreditation|verifier) body',
  'audit(ing)? (company|firm|body)( name)?|auditor|monitoring partner|on behalf of',
  '^institute',
  '(client|buyer|customer)s?( name| include)?|(prepared|quotation) for',
  '(bill|ship|sold) to|^to|attn|consignee|sister concerns?|subcontractors?',
];

/** Words in the name of a certifier, an authority, a bank or a translator. */
export const INSTITUTION = compileKeywords(
  '认证|检测|检验|测试|标准技术|技术服务|研究[院所]|银行|审核|会计|咨询|翻译',
  'certifications?|certifiers?|testing|inspections?|assurance|audit(s|ing|ors)?',
  'assessments?|verification|institute?|laborator(y|ies)|standards?|registrars?',
  'compliance|quality (services|systems|management)|bank|translations?',
  '(city|municipal|development) corporation',
  'sgs|intertek|t[üu]v|bureau veritas|control union|ecocert|hohenstein|testex|idfl',
  'dnv|bsi|qima|sedex|amfori|oeko tex|^wrap',
);
