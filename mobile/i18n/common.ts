import { defineText } from '@owner-dashboard/shared';

export const commonText = defineText(
  () => ({ back: 'Back', close: 'Close', cancel: 'Cancel', retry: 'Try again' }),
  () => ({ back: 'رجوع', close: 'إغلاق', cancel: 'إلغاء', retry: 'حاول مرة أخرى' }),
);
