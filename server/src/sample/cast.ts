import type {Text} from '@workplace/core';
import type {SamplePart} from '@workplace/core/sample';

/** English name, Chinese name and direct superior. A superior comes before their reports. */
export const CAST = {
  maya: ['Maya Ortiz', '林晓梅', null],
  daniel: ['Daniel Okafor', '周志远', 'maya'],
  priya: ['Priya Nair', '何静怡', 'maya'],
  tomas: ['Tomás Silva', '马建国', 'maya'],
  ann: ['Ann Weber', '王安琪', 'maya'],
  ben: ['Ben Carter', '陈博文', 'daniel'],
  chloe: ['Chloé Martin', '李思雨', 'daniel'],
  emre: ['Emre Demir', '赵一鸣', 'daniel'],
  fatima: ['Fatima Haddad', '孙芳', 'daniel'],
  goran: ['Goran Petrović', '高翔', 'daniel'],
  hana: ['Hana Ito', '韩雪', 'priya'],
  ivo: ['Ivo Kowalski', '吴昊', 'priya'],
  jun: ['Jun Li', '刘俊杰', 'priya'],
  kofi: ['Kofi Mensah', '郭峰', 'priya'],
  lena: ['Lena Fischer', '黄丽娜', 'priya'],
  mei: ['Mei Chen', '张美玲', 'priya'],
  nils: ['Nils Berg', '倪浩然', 'priya'],
  olivia: ['Olivia Montgomery-Hughes', '欧阳婉清', 'maya'],
  rosa: ['Rosa Diaz', '罗莎', 'maya'],
  sam: ['Sam Brown', '沈明', 'maya'],
  uma: ['Uma Gupta', '徐曼', 'daniel'],
  victor: ['Victor Eze', '魏强', 'tomas'],
  wanda: ['Wanda Nowak', '万婷', 'tomas'],
  yusuf: ['Yusuf Khan', '杨帆', 'tomas'],
  zoe: ['Zoe Adler', '朱悦', 'tomas'],
} as const;

export type Who = keyof typeof CAST;

export const EVERYONE = Object.keys(CAST) as Who[];
export const NIGHT_SHIFT: readonly Who[] = ['victor', 'wanda', 'yusuf', 'zoe'];

/** Whom a visitor plays. */
export const LEADS = {admin: 'maya', employee: 'ann'} as const satisfies Record<SamplePart, Who>;

export const COMPANY_NAME: Text = {en: 'Harbour Supply (sample)', zh: '海港商贸（示例）'};

/** The admin has no superior, so her requests go to the head of sales. */
export const approverOf = (who: Who): Who => CAST[who][2] ?? 'daniel';
