// The headings that people, Google Contacts and Outlook give their columns. Where a file has several
// for one thing, the first listed here that holds a value wins.
const HEADINGS = {
  name: 'name, full name, contact name, contact person, display name, person, contact, 姓名, 客户姓名, 联系人, 联系人姓名, 名字',
  given: 'first name, given name, forename, first, 名',
  middle: 'middle name, additional name, 中间名',
  family: 'last name, family name, surname, last, 姓, 姓氏',
  /** The person where nothing else names one, and otherwise where they work. */
  customer: 'customer name, customer, client name, client, 客户名称, 客户名, 客户, 名称',
  org: `company, company name, organisation, organization, organisation name, organization name,
    organization 1 name, org, account, account name, business, business name, firm, employer,
    公司, 公司名称, 单位, 单位名称, 工作单位, 企业, 企业名称, 组织`,
  title:
    'job title, organization title, organization 1 title, position, role, 职位, 职务, 岗位, 头衔',
  /** A job, except beside another column for that: Outlook keeps Mr and Dr here. */
  bareTitle: 'title',
  phone: `mobile, mobile phone, mobile number, mobile no, cell, cell phone, phone, phone number,
    phone no, telephone, telephone number, tel, contact number, contact phone, primary phone,
    business phone, work phone, office phone, phone 1, phone 1 value, phone 2, phone 2 value,
    phone 3 value, company main phone, home phone, other phone,
    手机, 手机号, 手机号码, 移动电话, 电话, 电话号码, 联系电话, 联系方式, 办公电话, 商务电话, 座机, 住宅电话`,
  email: `email, email address, mail, work email, contact email, email 1, email 1 value, email 2 value,
    email 2 address, 邮箱, 电子邮箱, 邮箱地址, 邮件, 电子邮件, 电子邮件地址`,
  formattedAddress: 'address 1 formatted, full address',
  street: `address, address text, street, street address, address 1, address line 1, address 1 street,
    business address, business street, postal address, mailing address,
    地址, 联系地址, 详细地址, 公司地址, 客户地址, 通讯地址`,
  street2: 'address 2, address line 2, business street 2',
  city: 'city, town, business city, address 1 city, 城市',
  region: 'state, province, county, business state, address 1 region, 省份',
  postcode:
    'postcode, postal code, zip, zip code, business postal code, address 1 postal code, 邮编',
  country:
    'country, country region, business country region, business country, address 1 country, 国家',
  tags: 'tags, tag, labels, categories, category, groups, group membership, 标签, 分组, 类别',
  nextFollowUp:
    'next follow up, next follow up at, next follow up date, follow up date, 下次跟进, 下次跟进时间',
};

export type Column = keyof typeof HEADINGS;

export interface Heading {
  column: Column;
  rank: number;
}

/** "E-mail (work) *" and "email" are one heading. */
const plain = (text: string): string =>
  text
    .slice(0, 80)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');

const KNOWN = new Map(
  Object.entries(HEADINGS).flatMap(([column, spellings]) =>
    spellings.split(',').map((spelling, rank) => [plain(spelling), {column, rank} as Heading]),
  ),
);

export const headingOf = (text: string): Heading | undefined =>
  KNOWN.get(plain(text.slice(0, 100)));
