import type {Category, Service} from '@seamlane/contract';
import {compileKeywords} from './keywords';

export const CATEGORY_KEYWORDS: Record<Category, RegExp> = {
  t_shirts: compileKeywords(
    't [恤血]|体恤|文化衫|圆领衫',
    't shirts?|tee shirts?|tees?|tank tops?',
  ),
  polos: compileKeywords('p[o0]l[o0] 衫?|保罗衫|翻领衫', 'polos'),
  shirts: compileKeywords('衬衫|衬衣', '(?<!(\\bt|tee|polo|sweat|sports?) )shirts?|blouses?'),
  hoodies: compileKeywords('卫衣|连?帽衫', 'hood(ies?|y)|sweat shirts?'),
  knitwear: compileKeywords(
    '毛衣|毛衫|针织衫|羊绒衫|针织开衫',
    'sweaters?|cardigans?|jumpers?|knitwear(?! (such as|including))|pullovers?(?! hood)',
  ),
  outerwear: compileKeywords(
    '外套|[夹茄]克|羽绒服|棉服|棉衣|大衣|风衣|冲锋衣|派克服',
    'jackets?|(over|rain)?coats?|outerwear|parkas?|windbreakers?|puffers?',
  ),
  suits: compileKeywords(
    '西装|西服',
    '(?<!(track|swim|bathing|jogging|sweat|body|sleep|ski|that|to) )suits|blazers?|tuxedos?',
  ),
  trousers: compileKeywords(
    '(?<!牛仔|瑜伽|[内泳睡袜]|运动|打底|平角|三角|紧身|骑行|健身|沙滩|鲨鱼|牛仔短|运动短)裤(?!袜)',
    '(?<!(yoga|swim|board|boxer|denim|cycling|running|gym|pyjama|pajama) )(trousers|pants|shorts)',
    'chinos?|joggers|sweatpants',
  ),
  denim: compileKeywords('牛仔', 'denim|jeans'),
  dresses: compileKeywords(
    '(?<![围睡])裙|礼服|旗袍',
    'dress(es)?(?! (shirt|pant|sock))|skirts?|gowns?',
  ),
  activewear: compileKeywords(
    '运动(服|装|套装|短?裤|内衣|文胸|背心)|瑜伽(服|裤|套装)|健身[服裤]|骑行[服裤]',
    '球[服衣]|速干衣|鲨鱼裤',
    '(active|sports|gym|yoga|fitness) wear|yoga (pants|sets?)|leggings|sports bras?',
    'track suits?|cycling jerseys?|(team|sports?|soccer|football|basketball) uniforms',
  ),
  swimwear: compileKeywords(
    '泳[装衣裤]|比基尼|沙滩裤',
    'swim (wear|suits?|shorts|trunks)|bikinis?|board shorts|beachwear',
  ),
  underwear: compileKeywords(
    '(?<!运动)(内衣|文胸)|内裤|平角裤|三角裤',
    'underwear|lingerie|(?<!sports )bras?|briefs|boxers?|panties',
  ),
  sleepwear: compileKeywords(
    '睡[衣裙袍裤]|家居服|浴袍',
    '(sleep|night|lounge|home) wear|p[ya]jamas?|(bath)?robes',
  ),
  kidswear: compileKeywords(
    '童装|(儿童|婴儿|婴幼儿|婴童)(服[装饰]?|装)|爬服|哈衣',
    "(kid|children|baby|babies|infant)['’]?s?['’]? (wear|clothing|clothes|apparel|garments)|rompers?",
  ),
  workwear: compileKeywords(
    '工作服|工装(?!裤|风|外套|夹克)|制服(?!务|装)|校服|职业装|劳保服|工服',
    'work wear|(?<!(team|sports?|soccer|ball) )uniforms|coveralls?|scrubs',
  ),
  socks: compileKeywords('袜(?!业|机|厂)', 'socks?|hosiery|stockings'),
  headwear: compileKeywords(
    '帽子|(棒球|渔夫|鸭舌|针织|毛线|遮阳|贝雷|网)帽',
    'caps|(baseball|trucker|dad) cap|hats?|beanies?|headwear|snapbacks?',
  ),
  bags: compileKeywords(
    '箱包|包袋|背包|双肩包|帆布[包袋]|托特包|手提包',
    '(?<!(poly|opp|pe|paper|plastic|zip|zipper|ziplock|mailer|mailing|packaging|garment|gift) )bags',
    'totes?|backpacks?|handbags?',
  ),
  accessories: compileKeywords(
    '配饰|围巾|丝巾|手套|腰带|皮带|领带|披肩',
    'scarf|scarves|gloves|belts|neckties|shawls?|fashion accessories',
  ),
  fabric: compileKeywords('面料|布料|坯布|汗布|(卫衣|牛仔|针织|梭织|罗纹|珠地|毛圈)布', 'fabrics?'),
  trims: compileKeywords(
    '辅料|拉链(?!袋)|[纽钮]扣|织唛|印唛|洗水唛|吊牌|织带|花边|松紧带',
    'trims|trimmings|zippers?|buttons|(woven|care|printed) labels?|hang tags?|webbing',
    'drawcords?|(resin|metal|shell|horn|snap|shirt|jeans) button',
  ),
  packaging: compileKeywords(
    '包装(袋|盒|材料|制品)|纸[箱盒袋]|胶袋|拉链袋|快递袋|礼盒',
    'packaging|(poly|paper|mailer|mailing) bags?|mailers',
    '(gift|paper|shipping) box(es)?|cartons',
  ),
};

export const SERVICE_KEYWORDS: Record<Service, RegExp> = {
  oem: compileKeywords('[o0]em|代工|来[样图](来[样图])?(加工|定[制做])'),
  odm: compileKeywords(
    '[o0]dm|设计开发|款式(设计|开发)|设计服务',
    'design (services?|support|and development)|in house design',
  ),
  pattern_making: compileKeywords(
    '[制打][版板]|纸样|放码',
    'pattern (making|cutting|development|grading)',
  ),
  sampling: compileKeywords(
    '打样|样[衣品](制作|开发)',
    'sampling|sample (making|development|room)|prototyping|(proto|salesman|fit) samples',
  ),
  fabric_sourcing: compileKeywords(
    '面辅?料(采购|代采|寻源)|代[购采]面料|找布',
    '(fabric|material|trim)s? sourcing',
  ),
  cut_and_sew: compileKeywords('裁剪|缝制|车缝|来料加工', 'cut(ting)? (and|&|,) sew(ing)?|cmt'),
  dyeing: compileKeywords('染[色整厂]|印染|扎染', 'dyeing|dye house'),
  washing: compileKeywords(
    '(?<![可耐])(水洗|洗水)(?![唛标棉])|砂洗',
    'washing(?! (label|instruction))|(garment|enzyme|stone|acid) wash(es)?|laundry',
  ),
  printing: compileKeywords(
    '印花|丝印|丝网印|烫画|热转印|数码直喷|热升华',
    'printing|(screen|digital) prints?|sublimation|heat transfers?|dtg|dtf',
  ),
  embroidery: compileKeywords('绣花|刺绣|电绣|加绣', 'embroidery'),
  private_label: compileKeywords(
    '贴牌|[换改]标|换唛',
    '(private|white|buyer) label(s|l?ing)?|relabell?ing',
  ),
  custom_packaging: compileKeywords(
    '定制包装|包装定制',
    '(custom(i[sz]ed)?|branded|bespoke) packaging',
  ),
  inspection: compileKeywords(
    '验货|(质检|品检|检品)(?![员部])|质量检验',
    '(quality|final|pre shipment|qc) inspections?|inspection services?|quality control',
  ),
  export: compileKeywords(
    '(代理|自营)进?出口|出口(代理|物流|报关|服务)|报关|国际物流',
    'export (documents|documentation|handling|services?|logistics|and logistics)',
    'customs clearance|freight forwarding',
  ),
  dropshipping: compileKeywords('代发', 'drop ship(ping|ment)?'),
};
