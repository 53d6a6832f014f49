import { defineText } from '@owner-dashboard/shared';

export const serverText = defineText(
  () => ({
    notSetUp: 'This server has not been set up yet.',
    noSuchRoute: 'There is nothing at this address.',
    notJson: 'The request is not valid JSON.',
    unreadable: 'The request could not be read.',
    tooLarge: 'The request is too large.',
    tooMuchJson: 'The request is too large: send at most 5 MB at a time.',
    cannotStore: 'The server could not save this, because its disk is full or failing.',
    failed: 'Something went wrong on the server. Try again shortly.',
    pairTitle: 'Connect your phone',
    pairSteps:
      'This link is for the Owner Dashboard app. Open the app, then scan the QR code with it or paste this link into it. The code has not been used up.',
  }),
  () => ({
    notSetUp: 'لم يتم إعداد هذا الخادم بعد.',
    noSuchRoute: 'لا يوجد شيء على هذا العنوان.',
    notJson: 'الطلب ليس بصيغة JSON صحيحة.',
    unreadable: 'تعذّرت قراءة الطلب.',
    tooLarge: 'حجم الطلب أكبر من المسموح به.',
    tooMuchJson: 'حجم الطلب أكبر من خمسة ميغابايت.',
    cannotStore: 'تعذّر الحفظ لأن قرص الخادم ممتلئ أو معطّل.',
    failed: 'حدث خطأ في الخادم. حاول مرة أخرى بعد قليل.',
    pairTitle: 'اربط هاتفك',
    pairSteps:
      'هذا الرابط مخصص لتطبيق لوحة المالك. افتح التطبيق، ثم امسح رمز QR به أو الصق هذا الرابط فيه. لم يُستهلك الرمز بعد.',
  }),
);
