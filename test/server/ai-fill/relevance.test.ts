import {expect, test} from 'vitest';
import {createPageText} from '../../../server/src/ai-fill/extraction/documentText';
import {extractReading} from '../../../server/src/ai-fill/extraction/extractReading';

const extractFindings = text => extractReading([createPageText(text)]).findings;

test.each([
  ['a menu', 'Lunch menu\nJacket potato 6.50\nMinimum order 20 pieces, delivery in 2 days'],
  ['a ticket', 'Crest Airways Limited\nBaggage: 2 bags'],
  ['a utility bill', '金华市自来水有限公司\n地址：浙江省金华市八一南街99号'],
  ['a purchase order', 'Purchase Order\nHarrow Clothing Ltd\nT-shirt 1,200 pcs'],
  ['a résumé', '个人简历\n武汉红桥服饰有限公司 跟单员\n负责衬衫打样'],
  ['a training certificate', 'Certificate of Completion\nISO 9001 course\nValid until 2029-05-11'],
])('%s proposes nothing', (description, text) => {
  expect(extractFindings(text)).toEqual([]);
});

test.each([
  ['a registration', 'Certificate of Incorporation\nHarbour Trading Limited'],
  ['a certificate', 'ISO 9001 Certificate\nHarbour Trading Limited'],
  ['a page of order terms', '定制：300件起订\n现货：3天发货'],
  ['a business card', '温州芦岸工贸有限公司\n专业生产：帆布袋'],
  ['a product list', 'Polos\nHoodies\nSocks'],
])('%s is read without a word of the apparel trade', (description, text) => {
  expect(extractFindings(text)).not.toEqual([]);
});
