import { defineText, type Language } from '@owner-dashboard/shared';

/** Each language in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export const settingsText = defineText(
  (format) => ({
    title: 'Settings',
    connection: 'Connection',
    server: 'Server',
    device: 'This phone',
    preferences: 'Preferences',
    language: 'Language',
    voice: 'Read-aloud voice',
    automatic: 'Automatic',
    numberedVoice: (number: number) => `Voice ${format.number(number)}`,
    noVoice: 'None installed',
    noVoiceHint:
      "Answers are read only by voices that work offline. Add an English one in the phone's settings.",
    sample: 'This is how your answers will sound.',
  }),
  (format) => ({
    title: 'الإعدادات',
    connection: 'الاتصال',
    server: 'الخادم',
    device: 'هذا الهاتف',
    preferences: 'التفضيلات',
    language: 'اللغة',
    voice: 'صوت القراءة',
    automatic: 'تلقائي',
    numberedVoice: (number: number) => `الصوت ${format.number(number)}`,
    noVoice: 'لا يوجد صوت مثبّت',
    noVoiceHint: 'تُقرأ الإجابات بأصوات تعمل دون اتصال فقط. أضف صوتًا عربيًا من إعدادات الهاتف.',
    sample: 'هكذا ستُقرأ عليك الإجابات.',
  }),
);
