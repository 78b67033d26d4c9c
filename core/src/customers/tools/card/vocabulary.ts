// The words by which a line of a business card gives itself away.

const anyWord = (words: string, chinese: string): RegExp =>
  new RegExp(`(?<!\\p{L})(?:${words.trim().replace(/\s+/g, '|')})(?!\\p{L})|${chinese}`, 'iu');

/** Nothing but a company carries these. */
export const LEGAL_FORM = anyWord(
  `ltd limited llc llp plc inc incorporated corp corporation gmbh ag kg b\\.v bv s\\.a sarl sas
   s\\.r\\.l srl s\\.p\\.a pty pte oy a/s co\\. &\\sco &\\ssons`,
  '公司|集团|事务所',
);

/** These suggest a company, but job titles use them too. */
export const TRADE = anyWord(
  `group company holdings partners associates consulting solutions systems services technologies
   technology software studio studios labs industries international logistics bank capital insurance
   university college institute hospital clinic agency foundation media trading engineering
   construction motors foods hotel hotels realty properties energy`,
  '银行|大学|学院|医院|研究院|研究所|中心|工作室|科技|酒店|协会|厂$',
);

export const JOB_TITLE = anyWord(
  `ceo cto cfo coo cmo cio vp svp evp president chair chairman chairwoman founder owner partner chief
   director manager head lead officer executive engineer developer designer architect analyst
   consultant advis[eo]r specialist coordinator representative agent broker buyer assistant associate
   supervisor administrator accountant attorney lawyer solicitor counsel professor lecturer scientist
   researcher editor producer photographer technician surgeon dentist physician principal planner
   recruiter realtor secretary treasurer geschäftsführer(?:in)? \\p{L}*leiter(?:in)? direct(?:eur|rice)
   gerente`,
  '经理|总监|总裁|董事|主任|主管|工程师|设计师|会计师|分析师|顾问|律师|教授|医师|代表|专员|助理|创始人|合伙人|首席|[部处科院厂行店]长',
);

export const STREET = anyWord(
  `street st road rd avenue ave boulevard blvd lane ln drive dr way place square court parkway highway
   terrace quay wharf park plaza suite ste floor level unit building tower house box rue via calle
   \\p{L}*(?:stra(?:ss|ß|b)e|str|weg|platz|allee|gasse|straat|gracht|laan)`,
  '[路街道巷弄].*号|[省市].*[区县镇路]|大厦|[号栋座].*[楼层室]',
);

/** British, Canadian, American and Australian codes, and those that stand before or after a town. */
export const POSTCODE =
  /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|\p{Lu}\p{L}+,? \d{4,6}(?:-\d{4})?(?:,|$)|(?:^|, )\d{4,5} (?:[A-Z]{2} )?\p{Lu}\p{L}/u;

export const ADDRESS_LABEL = /^(?:(?:address|addr?|a)\s*[.:]+|(?:公司|办公)?地\s*址\s*:?)\s*/i;

// Each of these ends the text that stands before a number.
export const MOBILE_LABEL = /(?:\b(?:m|mob|mobile?|c|cell|handy)|手\s*机|移动电话)\W*$/i;
export const PHONE_LABEL =
  /(?:\b(?:t|tel|telefon|(?:tele)?phone|ph?|d|direct|o|office)|电\s*话|座机)\W*$/i;
export const NOT_A_PHONE_LABEL =
  /(?:\b(?:f|fax|telefax|vat|abn|iban|qq|box|reg|no|licen[cs]e)|传\s*真|邮\s*编|税号|账号)\W*$/i;

/** The commonest Chinese family names, which about nine in ten people bear. */
export const FAMILY_NAME =
  /^(?:欧阳|司马|上官|诸葛|[王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘于蒋蔡余杜叶程苏魏吕丁任沈姚卢姜崔钟谭陆汪范金石廖贾夏韦付方白邹孟熊秦邱江尹薛闫段雷侯龙史陶黎贺顾毛郝龚邵万钱严覃武戴莫孔向汤])/;
