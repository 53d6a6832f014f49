import { arabicPlural, defineText, OTP_LENGTH, PIN_LENGTH } from '@owner-dashboard/shared';

export const accessText = defineText(
  (format) => ({
    serverName: (company: string) => `${company} server`,
    unnamedPhone: 'Phone',
    codeMissing: 'Enter the pairing code from Head Office.',
    codeUnknown: 'Code not recognised',
    tooManyCodes: 'Too many wrong codes. Wait a minute and try again.',
    revoked: 'This phone is not connected. Ask Head Office for a new pairing code.',
    expired: 'Your session has ended. Enter your PIN again.',
    pinShape: `A PIN is ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits.`,
    otpShape: `The authenticator code is ${OTP_LENGTH} digits.`,
    wrongPin: (left: number) => `Wrong PIN. Tries left: ${format.number(left)}.`,
    wrongOtp: (left: number) => `Wrong or already used code. Tries left: ${format.number(left)}.`,
    otpRequired: 'Enter the code from your authenticator app.',
    pinRequired: 'Enter your PIN first.',
    lockedFor: (minutes: number) =>
      `Too many wrong tries. Try again in ${format.number(minutes)} ${minutes === 1 ? 'minute' : 'minutes'}.`,
    lockedForGood: 'Too many wrong tries. Ask Head Office for a new PIN.',
  }),
  (format) => ({
    serverName: (company) => `خادم ${company}`,
    unnamedPhone: 'هاتف',
    codeMissing: 'أدخل رمز الربط الصادر من المكتب الرئيسي.',
    codeUnknown: 'الرمز غير معروف',
    tooManyCodes: 'رموز خاطئة كثيرة. انتظر دقيقة ثم حاول مرة أخرى.',
    revoked: 'هذا الهاتف غير متصل. اطلب رمز ربط جديدًا من المكتب الرئيسي.',
    expired: 'انتهت جلستك. أدخل رقمك السري مرة أخرى.',
    pinShape: `يتكون الرقم السري من ${format.number(PIN_LENGTH.min)} إلى ${format.number(PIN_LENGTH.max)} أرقام.`,
    otpShape: `يتكون رمز المصادقة من ${format.number(OTP_LENGTH)} أرقام.`,
    wrongPin: (left) => `الرقم السري غير صحيح. المحاولات المتبقية: ${format.number(left)}.`,
    wrongOtp: (left) => `الرمز غير صحيح أو سبق استخدامه. المحاولات المتبقية: ${format.number(left)}.`,
    otpRequired: 'أدخل الرمز من تطبيق المصادقة.',
    pinRequired: 'أدخل رقمك السري أولًا.',
    lockedFor: (minutes) =>
      `محاولات خاطئة كثيرة. حاول مرة أخرى بعد ${arabicPlural(minutes, {
        one: 'دقيقة',
        two: 'دقيقتين',
        few: `${format.number(minutes)} دقائق`,
        many: `${format.number(minutes)} دقيقة`,
        other: `${format.number(minutes)} دقيقة`,
      })}.`,
    lockedForGood: 'محاولات خاطئة كثيرة. اطلب رقمًا سريًا جديدًا من المكتب الرئيسي.',
  }),
);

export type AccessText = ReturnType<typeof accessText>;
