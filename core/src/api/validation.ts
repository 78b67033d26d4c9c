import type {z} from 'zod';
import {fill, say, type Language, type Text} from './text';

interface Problem {
  path?: string[];
  params: {text: Text};
}

/** The second argument of `.refine`: what to tell the person and, on an object, at which field. */
export function problem(text: Text, ...path: string[]): Problem {
  return {params: {text}, ...(path.length > 0 && {path})};
}

const WORDS = {
  required: {en: 'This is required.', zh: '此项必填。'},
  invalid: {en: 'This is not valid.', zh: '此项无效。'},
  email: {en: 'Enter an email address such as name@example.com.', zh: '请输入有效的邮箱地址。'},
  oneOf: {en: 'Choose one of: {values}.', zh: '请从以下选项中选择：{values}。'},
  tooShort: {en: 'Use at least {limit} characters.', zh: '至少需要 {limit} 个字符。'},
  tooLong: {en: 'Use at most {limit} characters.', zh: '最多 {limit} 个字符。'},
  tooFew: {en: 'Choose at least {limit}.', zh: '至少选择 {limit} 项。'},
  tooMany: {en: 'Choose at most {limit}.', zh: '最多选择 {limit} 项。'},
  atLeast: {en: 'Must be at least {limit}.', zh: '不能小于 {limit}。'},
  above: {en: 'Must be more than {limit}.', zh: '必须大于 {limit}。'},
  atMost: {en: 'Must be at most {limit}.', zh: '不能大于 {limit}。'},
} satisfies Record<string, Text>;

function describe(issue: z.core.$ZodRawIssue): Text {
  switch (issue.code) {
    case 'custom':
      return (issue.params as Problem['params'] | undefined)?.text ?? WORDS.invalid;
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') {
        return limit === 1 ? WORDS.required : fill(WORDS.tooShort, {limit});
      }
      const number = issue.inclusive ? WORDS.atLeast : WORDS.above;
      return fill(issue.origin === 'array' ? WORDS.tooFew : number, {limit});
    }
    case 'too_big': {
      const other = issue.origin === 'array' ? WORDS.tooMany : WORDS.atMost;
      return fill(issue.origin === 'string' ? WORDS.tooLong : other, {
        limit: Number(issue.maximum),
      });
    }
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return WORDS.required;
  }
  if (issue.code === 'invalid_value') {
    return fill(WORDS.oneOf, {values: issue.values.join(', ')});
  }
  return issue.code === 'invalid_format' && issue.format === 'email' ? WORDS.email : WORDS.invalid;
}

/** Options for zod's `parse` that word each issue for people, alike in forms and on the server. */
export function wordedIn(language: Language): z.core.ParseContext<z.core.$ZodIssue> {
  return {error: issue => say(describe(issue), language)};
}
