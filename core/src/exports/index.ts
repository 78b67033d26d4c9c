import {z} from 'zod';
import {dateRange} from '../api/range';
import {routes} from '../api/route';

export const EXPORT_KINDS = ['punches', 'attendance', 'reports', 'customers'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const exportRequestSchema = dateRange.safeExtend({
  kind: z.enum(EXPORT_KINDS),
  format: z.enum(EXPORT_FORMATS).default('xlsx'),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportsApi = routes({
  create: {
    method: 'POST',
    path: '/exports',
    access: 'user',
    summary: "Mail a file of what the caller may see to the caller's verified address",
    body: exportRequestSchema,
    reply: z.object({email: z.string()}),
  },
});
