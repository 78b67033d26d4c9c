export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Words that the server says, in every language. `{name}` marks a value to fill in. */
export type Text = Record<Language, string>;
export type TextValues = Record<string, string | number>;

export function say(text: Text, language: Language, values: TextValues = {}): string {
  return text[language].replace(/\{(\w+)\}/g, (mark, name: string) => String(values[name] ?? mark));
}

/** The text with its values filled in, for a reader whose language is not known yet. */
export function fill(text: Text, values: TextValues): Text {
  return {en: say(text, 'en', values), zh: say(text, 'zh', values)};
}

/** The supported language for a tag or `Accept-Language` value such as `zh-Hans-CN`. */
export function languageOf(tag: string | null | undefined): Language {
  return tag?.toLowerCase().startsWith('zh') ? 'zh' : 'en';
}
