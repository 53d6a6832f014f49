import { BUILT_IN_TILES } from '@owner-dashboard/shared';
import { ok } from '@test/client';
import { URI } from 'otpauth';
import { screenshot, useBrowser } from './support/browser';
import { ITEMS, raise } from './support/inbox';
import { enterPin, openPhone, openPreview, pairPhone, tapDigits } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
let company;

// Every name and record is in Arabic, so any Latin word on a screen is the app's own, left untranslated.
const BRANCHES = ['الخليج الغربي', 'لوسيل', 'الوكرة'];
const TITLES = {
  day_close: 'صندوق المساء',
  money_note: 'استرداد حجز ملغى',
  review: 'طلب وصل باردًا',
  alarm: 'باب المجمّد مفتوح',
  stock: 'الزعفران قارب على النفاد',
  people: 'طاهي الشواء في إجازة',
};
/** What is Latin in Arabic too, and the names that the test's set-up gives. */
const NOT_OURS = /QR|https?|localhost|English|Test Owner|Browser preview|office\.example\.\w+|[B-Z]{4}\b/g;

function sales() {
  const days = Array.from({ length: 45 }, (_, back) =>
    new Date(Date.UTC(2027, 0, 6 - back)).toISOString().slice(0, 10),
  );
  return days.flatMap((day, back) =>
    BRANCHES.slice(0, back === 0 ? 2 : 3).flatMap((branch, place) =>
      ['09', '12'].map((hour) => {
        const total = 900 + 150 * place + 7 * back;
        return {
          branch,
          brand: place === 0 ? 'بيت الكرك' : 'مشاوي الخليج',
          at: `${day}T${hour}:15:00`,
          total,
          payments: [{ method: place === 0 ? 'نقدًا' : 'بطاقة', amount: total }],
          lines: [{ item: place === 0 ? 'شاي كرك' : 'مجبوس', quantity: 11, amount: total }],
          loyalty: place === 0,
          ...(place === 1
            ? { orderType: 'توصيل', deliveryApp: 'طلبات', commission: 90 }
            : { orderType: 'محلي' }),
        };
      }),
    ),
  );
}

beforeAll(async () => {
  company = await serveCompany({ companyName: 'مجموعة المطاعم' });
  await company.sell(sales());
  const costs = ['food', 'payroll'].map((category) => ({
    id: category,
    category,
    date: '2027-01-03',
    amount: 9000,
  }));
  await ok(company.till.post('/records/costs', { costs }));
  await ok(company.office.put('/office/api/tiles', { tiles: BUILT_IN_TILES }));
  const inArabic = {
    day_close: { dayClose: { ...ITEMS.day_close.dayClose, payments: [{ method: 'بطاقة', amount: 7410.5 }] } },
    review: { review: { stars: 2, channel: 'طلبات', text: 'وصل المجبوس باردًا ومتأخرًا ساعة.' } },
  };
  await raise(
    company,
    Object.values(ITEMS).map((item) => ({
      ...item,
      title: TITLES[item.kind],
      branch: BRANCHES[0],
      ...(inArabic[item.kind] ?? { body: 'التفاصيل لدى مدير الفرع.' }),
    })),
  );
});
afterAll(() => company.remove());

/** Looks at screens, and collects any English on them, any wrong digits and anything past the screen's edge. */
function inspector(frame) {
  const faults = {};
  async function look(name) {
    await frame.getByRole('progressbar').waitFor({ state: 'hidden' });
    await screenshot(frame, `arabic-${name}`);
    const words = (await frame.ariaSnapshot()).match(/(?<=: ).*|"[^"\n]*"/g).join(' ');
    const english = words
      .replace(NOT_OURS, '')
      .replace(/:\d{4,5}/g, '')
      .match(/[A-Za-z]{2,}|\d+/g);
    const clipped = await frame.evaluate((screen) => {
      const { left, right } = screen.getBoundingClientRect();
      return [...screen.querySelectorAll('[dir=auto]')]
        .filter((node) => node.checkVisibility() && !node.closest('[role=tablist]'))
        .filter((node) => {
          const box = node.getBoundingClientRect();
          return box.left < left - 1 || box.right > right + 1 || node.scrollWidth > node.clientWidth + 1;
        })
        .map((node) => node.textContent);
    });
    if (english || clipped.length > 0) faults[name] = { english, clipped };
  }
  return { look, faults, button: (name) => frame.getByRole('button', { name, exact: true }) };
}

test('the gate is in Arabic on an Arabic phone', async () => {
  const { frame, panel } = await openPreview(newPage, company, { locale: 'ar-QA' });
  const { look, faults, button } = inspector(frame);
  await button('متابعة').click();
  await look('connect');
  await panel.scan((await company.newCode()).link);
  await button('اتصال').waitFor();
  await look('confirm');
  await button('اتصال').click();
  await panel.failUnlock();
  await look('unlock');
  await button('حاول مرة أخرى').click();
  await panel.unlock();
  await enterPin(frame, '9137');
  await frame.getByText(/غير صحيح/).waitFor();
  await look('pin');
  await panel.setPasscode(false);
  await panel.poll();
  await frame.getByText(/عيّن رمز دخول/).waitFor();
  await look('no-passcode');
  expect(faults).toEqual({});
});

test('the scanner, the authenticator, the inline PIN and the storage error are in Arabic, on a small phone', async () => {
  const owner = { name: 'المالك', pin: '048291', authenticator: true };
  const { id, otpauthUrl } = await ok(company.office.post('/office/api/staff', owner));
  const phone = await openPreview(newPage, company, { locale: 'ar-QA', width: 320, height: 568 });
  const { page, frame, panel } = phone;
  const { look, faults, button } = inspector(frame);
  await button('مسح رمز QR').click();
  await look('scanner');
  await button('إيقاف المسح').click();

  await pairPhone(phone, (await company.newCode(id)).link);
  await enterPin(frame, owner.pin);
  await frame.getByText('أدخل رمز المصادقة').waitFor();
  await look('authenticator');
  const timestamp = Date.parse((await company.dashboard()).asOf);
  await tapDigits(frame, URI.parse(otpauthUrl).generate({ timestamp }));

  await button('المساعد').click();
  await ok(company.office.post(`/office/api/staff/${id}/pin`, { pin: '739105' }));
  await button('كم مبيعات اليوم؟').click();
  await frame.getByText('انتهت جلستك.').waitFor();
  await look('inline-pin');
  await enterPin(frame, '739105');
  await frame.getByText('أدخل رمز المصادقة').waitFor();
  await look('inline-authenticator');

  await page.evaluate(() => localStorage.setItem('preview.secret.pairing', 'damaged'));
  await panel.reopen();
  await frame.getByText(/تعذّر فتح التخزين الآمن/).waitFor();
  await look('storage-error');
  expect(faults).toEqual({});
});

test('every screen behind the gate is in Arabic, with Arabic-Indic digits and nothing clipped', async () => {
  const { frame, panel } = await openPhone(newPage, company, { locale: 'ar-QA' });
  const { look, faults, button } = inspector(frame);
  const visit = async (control, name, leave = 'رجوع') => {
    await control.click();
    await button(leave).waitFor();
    await look(name);
    await button(leave).click();
  };
  const starting = (words) => frame.getByRole('button', { name: new RegExp(`^${words}`) });

  await look('home');
  await visit(starting('العلامة أو الفرع'), 'scope', 'إغلاق');
  await visit(starting('الفترة'), 'period', 'إغلاق');
  await visit(starting('مبيعات اليوم').first(), 'tile-takings');
  for (const id of BUILT_IN_TILES) await visit(frame.getByTestId(`tile-${id}`), `tile-${id}`);

  await starting('الوارد').click();
  await look('inbox');
  for (const [kind, title] of Object.entries(TITLES)) await visit(starting(title), `inbox-${kind}`);
  await button('رجوع').click();

  await button('الإعدادات').click();
  await look('settings');
  await visit(starting('اللغة'), 'language', 'إغلاق');
  await visit(starting('صوت القراءة'), 'voice', 'إغلاق');
  await visit(button('فصل هذا الهاتف'), 'disconnect', 'إغلاق');
  await button('رجوع').click();

  await button('المساعد').click();
  await look('assistant');
  for (const [index, starter] of (await starting('.*؟$').allInnerTexts()).entries()) {
    await frame.getByLabel('سؤالك').fill(starter);
    await button('إرسال').click();
    await frame.getByTestId('answer').nth(index).getByTestId('answer-card').first().waitFor();
    await look(`assistant-${index}`);
  }
  await button('إغلاق').click();

  await panel.setAirplane(true);
  await frame.getByRole('status').waitFor();
  await look('not-live');
  expect(faults).toEqual({});
});

test('choosing Arabic mirrors the app in place, keeps Latin digits on an English phone, and is remembered', async () => {
  const { frame, panel } = await openPhone(newPage, company, { locale: 'en-GB' });
  const { button } = inspector(frame);
  await button('Settings').click();
  const backAtFirst = await button('Back').boundingBox();
  await frame.getByRole('button', { name: /^Language/ }).click();
  await frame.getByRole('radio', { name: 'العربية' }).click();
  await frame.getByRole('heading', { name: 'الإعدادات' }).waitFor();
  expect((await button('رجوع').boundingBox()).x).toBeGreaterThan(backAtFirst.x + 300);

  await panel.reopen();
  await panel.unlock();
  await frame.getByText('3,900.00 ر.ق').first().waitFor();
  await screenshot(frame, 'arabic-home-latin-digits');
});
