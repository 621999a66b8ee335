import { LANGUAGES, type SettingsState } from './createSettings';

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

/**
 * Returns the BCP 47 tag for strings and formats. A system tag is preferred over the bare language,
 * so that an en-GB phone keeps its date format.
 */
export function resolveLanguageTag(
  setting: SettingsState['language'],
  preferredTags: string[],
): string {
  const languages: readonly string[] = setting === 'system' ? LANGUAGES : [setting];
  const matchingTag = preferredTags.find(
    tag => languages.includes(tag.replace(/-.*/, '')) && !TRADITIONAL_CHINESE_PATTERN.test(tag),
  );
  return matchingTag ?? (setting === 'system' ? 'en' : setting);
}
