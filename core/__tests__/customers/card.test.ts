import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readCard} from '../../src/customers/tools';

/** A line that starts with # is printed large. */
const read = (...texts) =>
  readCard(texts.map(text => ({text: text.replace(/^#/, ''), height: text[0] === '#' ? 50 : 24})));

test('a card gives its six fields, with the mobile before the switchboard and never the fax', () => {
  expect(
    read(
      '#Brightwater Logistics',
      'Moving what matters since 1921',
      '#MARCUS OYELARAN',
      'Head of Procurement',
      'F 415 555 0100  T 415 555 0101  M (415) 555-0134',
      'Marcus @brightwater. com | www.brightwater.com',
      '500 Market Street, Suite 210',
      'San Francisco, CA 94105-1234',
    ),
  ).toEqual({
    name: 'Marcus Oyelaran',
    org: 'Brightwater Logistics',
    title: 'Head of Procurement',
    phone: '(415) 555-0134',
    email: 'marcus@brightwater.com',
    addressText: '500 Market Street, Suite 210, San Francisco, CA 94105-1234',
  });
});

test('a Chinese card is read through its labels, spaced name and full-width marks', () => {
  expect(
    read(
      '#上海明远信息科技有限公司',
      '诚信为本',
      '#李　明　销售经理',
      '电话：021-5555 0123　传真：021-5555 0124',
      '手机：１３１ ２３４５ ６７８９',
      '邮箱：liming@mingyuan.cn',
      '地址：上海市浦东新区世纪大道100号',
      '邮编：200120',
    ),
  ).toEqual({
    name: '李明',
    org: '上海明远信息科技有限公司',
    title: '销售经理',
    phone: '131 2345 6789',
    email: 'liming@mingyuan.cn',
    addressText: '上海市浦东新区世纪大道100号',
  });
});

test('a bilingual card gives its Chinese side', () => {
  expect(
    read(
      '#王芳',
      'Fiona Wang',
      'Marketing Director',
      '市场总监',
      'Huaxin Trading Co., Ltd.',
      '华信贸易有限公司',
      '北京市朝阳区建国路88号',
      '88 Jianguo Road, Chaoyang, Beijing',
      '+86 139 1234 5678',
    ),
  ).toEqual({
    name: '王芳',
    org: '华信贸易有限公司',
    title: '市场总监',
    phone: '+86 139 1234 5678',
    addressText: '北京市朝阳区建国路88号',
  });
});

test('the email tells a person from a company that has a name like one', () => {
  expect(read('#Maple Lane', 'Ida Strand, PhD', 'ida.strand@maplelane.com')).toMatchObject({
    name: 'Ida Strand',
    org: 'Maple Lane',
  });
});

test('no text, or only the noise of a pattern, is no card', () => {
  expect([read(), read('~', 'ae', '| =', 'wii oo')]).toEqual([null, null]);
});

test('any text gives no empty field and no error', () => {
  fc.assert(
    fc.property(fc.array(fc.string({unit: 'grapheme'}), {maxLength: 12}), texts => {
      expect(Object.values(read(...texts) ?? {})).not.toContain('');
    }),
    {seed: 11, numRuns: 200},
  );
});
