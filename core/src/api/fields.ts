import {z} from 'zod';
import {isTimeZone} from '../time/zone';
import {problem} from './validation';

export const id = z.uuid().toLowerCase();
export const byId = z.object({id});
export const nothing = z.object({});

const inRange = (value: string): boolean => value >= '2000' && value < '2200';
const OUT_OF_RANGE = problem({
  en: 'Choose a date between 2000 and 2199.',
  zh: '请选择 2000 年至 2199 年之间的日期。',
});

/** ISO 8601 with an offset. */
export const instant = z.iso.datetime({offset: true}).refine(inRange, OUT_OF_RANGE);
/** `YYYY-MM-DD` */
export const date = z.iso.date().refine(inRange, OUT_OF_RANGE);
/** `YYYY-MM` */
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(inRange, OUT_OF_RANGE);
/** `HH:mm` */
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** 1 is Monday. */
export const weekday = z.int().min(1).max(7);

export const timeZone = z
  .string()
  .refine(isTimeZone, problem({en: 'Choose a known time zone.', zh: '请选择有效的时区。'}));

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * Typed text that may be empty. PostgreSQL cannot store NUL, so neither database is given one. Half
 * an emoji, which a field's length limit can leave behind, is dropped.
 */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .overwrite(value => value.replace(SURROGATES, match => (match.length === 2 ? match : '')))
    .trim()
    .max(max)
    .refine(value => !value.includes('\0'));

export const requiredText = (max: number): z.ZodString => text(max).min(1);

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** The `url` that `POST /media` returned. In the app, a file that is still to be uploaded. */
export const mediaUrl = requiredText(200);

export const PAGE_SIZE = 50;

/** Spread into the query of every list. */
export const paging = {cursor: text(600).optional()};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});
