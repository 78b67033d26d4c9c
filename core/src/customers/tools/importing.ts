import {z} from 'zod';
import {refusals} from '../../api/refusal';
import {routes} from '../../api/route';
import {SCOPES} from '../customer';

const MEGABYTE = 1024 * 1024;

/** Contact cards carry photos, so files are large for what they say. */
const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 40 * MEGABYTE;
export const MAX_IMPORT_ROWS = 10_000;
/** How many of the new customers a reply shows. */
export const IMPORT_SAMPLE = 20;

const remarkSchema = z.object({
  /** The row as a spreadsheet numbers it, or the card's place in its file. */
  row: z.int(),
  /** Such as "Row 4", "Leads, row 4" or "Card 2". */
  place: z.string(),
  name: z.string(),
  reason: z.string(),
});
export type ImportRemark = z.infer<typeof remarkSchema>;

const importResultSchema = z.object({
  /** In a preview, how many would be. */
  created: z.int(),
  sample: z.array(
    z.object({
      name: z.string(),
      org: z.string().nullish(),
      title: z.string().nullish(),
      phone: z.string().nullish(),
      email: z.string().nullish(),
      addressText: z.string().nullish(),
      tags: z.array(z.string()).optional(),
      nextFollowUpAt: z.string().nullish(),
    }),
  ),
  skipped: z.array(remarkSchema),
  /** How many of the skipped rows `allowDuplicate` would let in. */
  sharingPhones: z.int(),
  /** Rows that are imported, with something to know about them. */
  notes: z.array(remarkSchema),
  /** Headings of columns that hold something and are not imported. */
  unusedColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const flag = z.enum(['true', 'false']).optional();

export const importApi = routes({
  run: {
    method: 'POST',
    path: '/customers/import',
    access: 'user',
    summary: 'Import customers from CSV, XLSX or vCard; with preview, only say what would happen',
    query: z.object({
      scope: z.enum(SCOPES).default('personal'),
      preview: flag,
      allowDuplicate: flag,
    }),
    uploadBytes: MAX_IMPORT_BYTES,
    reply: importResultSchema,
  },
});

export const importRefusals = refusals({
  notUtf8: {
    status: 400,
    en: 'This file is not UTF-8 text, so its letters would come out wrong. In Excel, save it as "Excel Workbook (.xlsx)" or "CSV UTF-8". Open a vCard in a text editor and save it as UTF-8.',
    zh: '该文件不是 UTF-8 编码，导入后会出现乱码。请在 Excel 或 WPS 中另存为“Excel 工作簿 (.xlsx)”或“CSV UTF-8”；vCard 文件请用文本编辑器另存为 UTF-8。',
  },
  unreadableWorkbook: {
    status: 400,
    en: 'This workbook cannot be read. It may be damaged, protected by a password or in another format, such as .xls. Save it as "Excel Workbook (.xlsx)" without a password.',
    zh: '无法读取该表格，它可能已损坏、设有密码或是 .xls 等其他格式。请另存为不带密码的“Excel 工作簿 (.xlsx)”。',
  },
  workbookTooLarge: {
    status: 413,
    en: 'This workbook is too large to read. Copy the customers into a new workbook and import that.',
    zh: '该表格过大，无法读取。请将客户复制到新的工作簿后再导入。',
  },
  noHeadings: {
    status: 400,
    en: 'No column of names was found. Put a row of headings above the customers, such as Name, Company, Phone, Email.',
    zh: '未找到姓名列。请在客户数据上方添加一行表头，例如：姓名、公司、电话、邮箱。',
  },
  openQuote: {
    status: 400,
    en: 'A quotation mark in row {row} is not closed, so the rows after it cannot be told apart. Close or remove it.',
    zh: '第 {row} 行的引号没有闭合，导致后面的行无法识别。请补全或删除该引号。',
  },
  tooManyCells: {
    status: 413,
    en: 'This file has too many cells. Remove the columns that you do not need, or split it.',
    zh: '该文件的单元格过多。请删除不需要的列，或拆分后分别导入。',
  },
  tooManyRows: {
    status: 413,
    en: 'One file may hold {limit} customers. Split it and import the parts.',
    zh: '每个文件最多包含 {limit} 位客户，请拆分后分别导入。',
  },
});
