import {z} from 'zod';
import {dateRange} from '../api/range';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';

export const EXPORT_KINDS = ['punches', 'attendance', 'reports', 'customers'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const exportRequestSchema = dateRange.safeExtend({
  kind: z.enum(EXPORT_KINDS),
  format: z.enum(EXPORT_FORMATS).default('xlsx'),
});

export const exportsApi = routes({
  create: {
    method: 'POST',
    path: '/exports',
    access: 'user',
    summary: "Mail a file of what the caller may see to the caller's verified address",
    slow: true,
    body: exportRequestSchema,
    reply: z.object({email: z.string()}),
  },
});

export const exportRefusals = refusals({
  exportTooLarge: {
    status: 413,
    en: 'That export is too large to mail. Choose fewer days, or Excel rather than CSV.',
    zh: '导出文件过大，无法通过邮件发送。请缩短日期范围，或改用 Excel 格式。',
  },
});
