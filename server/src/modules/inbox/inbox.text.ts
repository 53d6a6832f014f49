import { defineText, REASON_LENGTH, type Day } from '@owner-dashboard/shared';

export const inboxText = defineText(
  (f) => ({
    unknown: 'That item is not in the inbox.',
    needsReason: `A money item needs a reason of at least ${f.number(REASON_LENGTH.min)} characters.`,
    corrected: (title: string) => `Corrected: ${title}`,
    changedSinceHandled: (day: Day) => `This item of ${f.date(day)} was changed after it was marked handled.`,
  }),
  (f) => ({
    unknown: 'هذا البند غير موجود في الوارد.',
    needsReason: `يحتاج البند المالي إلى سبب من ${f.number(REASON_LENGTH.min)} أحرف على الأقل.`,
    corrected: (title) => `تصحيح: ${title}`,
    changedSinceHandled: (day) => `تغيّر هذا البند المؤرخ في ${f.date(day)} بعد أن تمت معالجته.`,
  }),
);
