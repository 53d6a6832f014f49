import { PERIODS } from '@owner-dashboard/shared';
import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { REGISTRY } from '@/modules/dashboard/registry';

const REFUSAL = "I can only answer from your company's records.";
const COMPLAINT = `The soup was cold. ${'We waited and waited. '.repeat(40)}Never again.`;
const PLACES = [
  ['Lusail', 'Karak House'],
  ['West Bay', 'Karak House'],
  ['West Bay', 'Dune Burger'],
];
let company;
const post = (text, more = {}) =>
  company.phone.post('/assistant/ask', { conversationId: 'c', text, lang: 'en', ...more });
const ask = (text, more = {}) => ok(post(text, more));
const exchange = (text, answer) => ({ lastTurns: [{ role: 'user', text }, answer] });

beforeAll(async () => {
  company = await startCompany();
  const days = Array.from({ length: 70 }, (_, back) =>
    new Date(Date.UTC(2027, 0, 6 - back)).toISOString().slice(0, 10),
  );
  await company.sell(
    days.flatMap((day, back) =>
      PLACES.map(([branch, brand], place) => {
        const amount = 100 + back + place * 50;
        const payments = [{ method: place ? 'Card' : 'Cash', amount }];
        const lines = [{ item: `Dish ${place}`, quantity: place + 1, amount }];
        const delivery = { orderType: 'Delivery', deliveryApp: 'Talabat', commission: 5 };
        return {
          branch,
          brand,
          at: `${day}T1${place}:00`,
          total: amount,
          payments,
          lines,
          loyalty: place === 0,
          ...delivery,
        };
      }),
    ),
  );
  const costs = ['food', 'payroll'].map((category) => ({
    id: category,
    category,
    branch: 'Lusail',
    date: '2027-01-02',
    amount: 90,
  }));
  await ok(company.till.post('/records/costs', { costs }));
  const review = { stars: 1, text: COMPLAINT, channel: 'Google' };
  const items = [
    { id: 'r', kind: 'review', title: 'Review', branch: 'Lusail', createdAt: '2027-01-06T11:00', review },
  ];
  await ok(company.till.post('/records/inbox', { items }));
});
afterAll(() => company.stop());

const WORDS = {
  today: 'today',
  yesterday: 'yesterday',
  last7: 'in the last 7 days',
  month: 'this month',
  year: 'this year',
};

test.each([
  ['takings', 'Sales', true],
  ...Object.entries(REGISTRY).map(([id, { question, tile }]) => [id, question, tile.followsPeriod]),
])("%s has Home's figure for every scope and period", async (id, question, followsPeriod) => {
  for (const name of id === 'brands' ? [''] : ['', 'Karak House', 'Lusail']) {
    const scope = name ? await company.scopeOf(name) : 'all';
    for (const period of followsPeriod ? PERIODS : ['today']) {
      const answer = await ask(`${question} ${name} ${followsPeriod ? WORDS[period] : ''}`);
      expect(answer.understood?.scope).toBe(scope);
      expect(answer.text).toContain(name || 'for all branches');
      expect(answer.cards[0].value).toBe((await company.tile(id, period, scope)).value);
    }
  }
});

test("a custom card has Home's figure for every scope and period", async () => {
  const card = { title: 'Signature plates', source: 'item', names: ['Dish 0', 'Dish 2'] };
  const { id } = await ok(company.office.post('/office/api/custom-cards', card));
  expect((await ask('signature plates')).cards[0].value).toBe(300);
  for (const name of ['', 'Karak House', 'Lusail']) {
    const scope = name ? await company.scopeOf(name) : 'all';
    for (const period of PERIODS) {
      const answer = await ask(`signature plates ${name} ${WORDS[period]}`);
      expect(answer.cards[0].value).toBe((await company.tile(id, period, scope)).value);
    }
  }
});

test('check 10: a follow-up keeps the scope', async () => {
  const scope = await company.scopeOf('Lusail');
  const answer = await ask(
    'and yesterday?',
    exchange("today's sales", await ask("today's sales", { scope })),
  );
  expect(answer.understood).toEqual({ topic: 'takings', scope, period: 'yesterday' });
  expect(answer.text).toBe(
    'Takings for Lusail, yesterday (Tuesday 5 January): QAR 101.00.\n6.5% down on the Tuesday before.',
  );
});

test('a question back is answered by the next turn', async () => {
  const back = await ask('West Bay sales');
  expect(back.text).toBe('Which do you mean: West Bay (Karak House) or West Bay (Dune Burger)?');
  expect((await ask('Dune', exchange('West Bay sales', back))).cards[0].value).toBe(200);
});

test('rankings and named rows give the part that was asked for', async () => {
  const worst = await ask('worst branch');
  expect(worst.text).toContain(': Lusail, QAR 100.00');
  expect(worst.cards).toMatchObject([{ headline: 'Lusail', caption: 'QAR 100.00', value: 100 }]);
  expect(worst.cards[0].detail.comparison).toBeUndefined();
  expect((await ask('best branch')).cards).toMatchObject([
    { headline: 'West Bay (Dune Burger)', value: 200 },
  ]);
  expect((await ask('how much cash')).text).toContain(': Cash, QAR 100.00');
});

test('an unfair comparison gives its reason, and a month before the records is refused', async () => {
  expect((await ask('sales last month')).text).toMatch(/No fair comparison\.\n.*same number of days/);
  expect(await ask('sales in March')).toMatchObject({ text: REFUSAL, cards: [], understood: null });
});

test.each(['complaints', 'top seller last month', 'how much cash last month', 'loyalty sales last month'])(
  '"%s" does not speak of a comparison that it never makes',
  async (question) => {
    const answer = await ask(question);
    expect(answer.understood).not.toBeNull();
    expect(answer.text).not.toContain('No fair comparison');
  },
);

test('a caption in words is read as its own sentence, and a figure runs on', async () => {
  expect((await ask('who is silent')).text).toContain(': Nothing unusual. No branch has gone quiet.');
  expect((await ask('loyalty sales')).text).toContain(': 22.2% of takings, QAR 100.00.');
});

test.each(['any complaints?', 'reviews', 'what needs attention', 'في شكاوى؟'])(
  '"%s" reads the review in full',
  async (question) => {
    expect((await ask(question)).text).toContain(COMPLAINT);
  },
);

test("the question's script picks the language", async () => {
  expect(await ask('كم بعنا اليوم')).toMatchObject({
    lang: 'ar',
    text: expect.stringContaining('450.00 ر.ق'),
  });
  expect((await ask('Lusail', { lang: 'ar' })).lang).toBe('ar');
});

test('bad input is refused, and context that names nothing real is ignored', async () => {
  for (const more of [
    { text: ' ' },
    { text: 'a'.repeat(501) },
    { lastTurns: [7] },
    { lastTurns: Array(11).fill({ role: 'user' }) },
  ])
    expect((await post('sales', more)).status).toBe(400);
  const lastTurns = [
    { role: 'assistant', understood: { topic: 'custom', scope: 'branch:99', period: '2099-01' } },
  ];
  expect((await ask('yesterday', { lastTurns })).understood).toEqual({
    topic: 'takings',
    scope: 'all',
    period: 'yesterday',
  });
});

test('a thumbs-down is listed once with its question, and other answers are forgotten after a week', async () => {
  const [wrong, other] = [await ask('Lusail sales'), await ask('sales')];
  const flag = (turnId) => company.phone.post('/assistant/flag', { turnId });
  await ok(flag(wrong.id));
  await ok(flag(wrong.id));
  await company.setNow('2027-01-14T13:00:00+03:00');
  expect((await flag(other.id)).status).toBe(404);
  const { items } = await ok(company.office.get('/office/api/assistant/flags'));
  expect(items).toMatchObject([{ question: 'Lusail sales', answer: wrong.text, staffName: 'Test Owner' }]);
});
