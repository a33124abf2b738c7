export const LANGUAGES = ['ja', 'en', 'zh-Hans', 'zh-Hant', 'ko', 'th', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of a device's BCP 47 tags that the app speaks, or English. */
export function pickLanguage(tags: readonly string[]): Language {
  return tags.map(languageOfTag).find((language) => language !== undefined) ?? 'en';
}

function languageOfTag(tag: string): Language | undefined {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (code === 'zh') {
    const traditional =
      !subtags.includes('hans') && subtags.some((subtag) => ['hant', 'tw', 'hk', 'mo'].includes(subtag));
    return traditional ? 'zh-Hant' : 'zh-Hans';
  }
  // Android still reports Indonesian by its withdrawn code.
  return code === 'in' ? 'id' : LANGUAGES.find((language) => language === code);
}
