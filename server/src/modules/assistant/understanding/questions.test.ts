import fc from 'fast-check';
import { parseDay } from '@/time/calendar';
import { contextOf } from '../conversation';
import { arabic } from '../vocabulary/arabic';
import { english } from '../vocabulary/english';
import everyday from './everyday-questions.json';
import { NameBook } from './names';
import { choiceOf } from './periods';
import { understand } from './understand';

const branch = (id, brand, ...names) => ({
  kind: 'branch',
  scope: `branch:${id}`,
  brand: `brand:${brand}`,
  names,
});
const names = new NameBook([
  { kind: 'company', scope: 'all', names: ['Test Group'] },
  { kind: 'brand', scope: 'brand:karak', names: ['Karak House', 'بيت الكرك'] },
  { kind: 'brand', scope: 'brand:dune', names: ['Dune Burger'] },
  branch('bay1', 'karak', 'West Bay'),
  branch('bay2', 'dune', 'West Bay'),
  branch('lusail', 'karak', 'Lusail'),
  branch('wakrah', 'karak', 'Al Wakrah'),
  branch('souq', 'dune', 'Souq Waqif', 'سوق واقف'),
  branch('pearl', 'dune', 'The Pearl'),
  { kind: 'card', id: 'hot', names: ['Hot drinks', 'المشروبات الساخنة'] },
]);
const setting = { names, today: parseDay('2027-01-06') };

/** `>` separates a conversation's questions. The reading is of the last, less the defaults "all" and "today". */
function readingOf(conversation) {
  const turns = conversation.split(' > ').map((text) => ({ role: 'user', text }));
  const context = contextOf({ scope: 'all', period: 'today' }, turns.slice(0, -1), setting);
  const { kind, query } = understand(turns.at(-1).text, context, setting);
  if (kind !== 'answer') return kind;
  const parts = [query.topic, query.focus, query.scope.replace(/.*:/, ''), query.period];
  return parts.filter((part) => part && part !== 'all' && part !== 'today').join(' ');
}

// Model-labelled. Today is Wednesday 6 January 2027.
const ENGLISH = {
  takings:
    "How are sales today? | how much have we made so far | Hi, how are we doing? | today's takigns please | today vs last week | sales in Lusail > and overall? | how does today compare to last Wednesday | Can you tell me the total revenue right now",
  'takings yesterday':
    "today's sales > and yesterday? | what did we take yesterdy | how was business yesterday | sales yesterday > what's the weather > total sales",
  'takings last7': 'What did the last 7 days take? | sales this week',
  'takings month': 'this month vs last month | are we up on last month?',
  'takings year': 'revenue year to date | sales in 2027',
  'takings 2027-01-01': 'sales last Friday | how much did we make on the 1st of Jan',
  'takings 2027-01-03': 'takings on 3 January | sales 3/1/2027 | sales 3 days ago',
  'takings 2027-01-04': 'sales yesterday > and the day before?',
  'takings 2026-12': 'how did we do last month',
  'takings 2026-11': 'sales in November | revenue for the month of nov 2026',
  'takings lusail': "How's Lusail doing? | sales at the Lusial branch",
  'takings wakrah yesterday': 'Wakra sales > what about yesterday',
  'takings pearl': 'how much did the pearl make',
  'takings karak': 'Karak House sales | karak sales > yes',
  'takings bay2 yesterday':
    'West Bay sales yesterday > the Dune Burger one | west bay yesterday > the second | Dune Burger West Bay yesterday',
  ask: 'sales at West Bay | westbay > and yesterday?',
  'takings best month': 'Which branch is best this month?',
  'takings best': 'Lusail sales > which branch sold the most',
  'takings worst yesterday':
    'best branch yesterday > and the worst? | worst performing outlet > and yesterday',
  'takings each': 'sales by branch | top 3 branches',
  brands: 'Which brand leads?',
  busiest_hour: 'When is it busiest? | what was our peak hour',
  top_seller: 'What sells most? | most popular dish | top 5 best selling items',
  payment: 'How do guests pay?',
  'payment cash': 'how much cash did we take',
  'order_types dineIn takeaway delivery': 'Dine-in, takeaway or delivery?',
  delivery_apps: 'How much comes through apps?',
  'delivery_apps talabat': 'Talabat sales',
  loyalty: 'How much comes from card holders?',
  complaints: 'Who is unhappy? | did anyone leave a bad review',
  'complaints last7': 'Any complaints this week?',
  'reviews last7': 'read me the latest reviews',
  'custom hot yesterday': 'hot drinks sales > and yesterday',
  branches_selling:
    'Who has sold today? | how many branches are open | are all my branches selling | is every branch up and running',
  needs_look: "Who is silent today? | which branch hasn't sold yet",
  'needs_look attention': 'What needs attention? | anything I should worry about?',
  'month_so_far month': 'How is the month going?',
  'day_by_day last7': 'Which day was best?',
  'vs_previous7 last7': 'Up or down on the week? | compare this week with last week',
  'month_by_month year': 'Which month was best?',
  'month_kept month': 'What is left this month? | are we making a profit',
  'food_cost month': 'What does food cost?',
  'delivery_platforms month': 'What do the platforms keep?',
  'payroll month': 'What do staff cost?',
  inbox: "what's in my inbox",
  refuse: `sales in Al Khor | sales except Lusail | Lusail and Wakrah sales | today vs yesterday | sales after 6pm
    | average sales per day | how many orders today | what will we make tomorrow | why are sales down | sales last year
    | sales last week | payroll yesterday | how many burgers did we sell | sales from Monday | worst selling item
    | how much are we going to make today | hello | sales 1-3 January | sales on 31 November | sales at East Bay | best day this month`,
};

const ARABIC = {
  takings:
    'كم بعنا اليوم | كم مبيعات اليوم؟ | السلام عليكم شلون الشغل اليوم | ما هي إيراداتنا حتى الآن | لو سمحت عطني المبيعات | جم دخلنا اليوم | كم المبيعت اليوم | مبيعات لوسيل > وكل الفروع؟',
  'takings yesterday': 'شلون المبيعات امس | كم بعنا اليوم > وأمس؟ | كم كان الدخل البارحة | مبيعات يوم أمس',
  'takings last7': 'مبيعات آخر ٧ أيام | كم بعنا هالأسبوع',
  'takings month': 'كم مبيعات هذا الشهر | مبيعات الشهر مقارنة بالشهر الماضي',
  'takings year': 'إجمالي المبيعات هذه السنة | كم بعنا من بداية السنة',
  'takings 2027-01-01': 'مبيعات يوم الجمعة الماضية | كم بعنا الجمعة اللي فاتت',
  'takings 2027-01-03': 'مبيعات ٣ يناير | كم بعنا قبل 3 أيام',
  'takings 2027-01-04': 'كم بعنا أول أمس',
  'takings 2026-12': 'كم بعنا الشهر اللي فات | المبيعات في الشهر الماضي',
  'takings 2026-11': 'مبيعات شهر نوفمبر | كم بعنا في شهر ١١',
  'takings lusail': 'كم باع فرع لوسيل | شخبار لوسيل اليوم',
  'takings lusail yesterday': 'مبيعات أمس > وفرع لوسيل؟',
  'takings wakrah': 'مبيعات الوكرة',
  'takings pearl': 'كيف وضع فرع اللؤلؤة',
  'takings souq': 'كم بعنا بسوق واقف',
  'takings karak': 'مبيعات بيت الكرك',
  'takings bay1': 'مبيعات ويست باي > بيت الكرك | مبيعات الخليج الغربي > الأول',
  ask: 'كم باع فرع الخليج الغربي',
  'takings best month': 'ما أفضل فرع هذا الشهر؟',
  'takings best': 'أي فرع باع أكثر اليوم | منو أحسن فرع',
  'takings worst yesterday': 'أضعف فرع أمس | أفضل فرع أمس > والأسوأ؟',
  'takings each': 'مبيعات كل فرع | كم باعت الفروع',
  brands: 'أي علامة تجارية تتصدر؟',
  busiest_hour: 'متى وقت الذروة | وش أكثر ساعة زحمة',
  top_seller: 'ما الصنف الأكثر مبيعاً | شنو أكثر شي انباع اليوم',
  payment: 'كيف يدفع الزبائن | طرق الدفع',
  'payment cash': 'كم الكاش اليوم',
  order_types: 'أنواع الطلبات',
  'order_types delivery': 'كم نسبة التوصيل',
  delivery_apps: 'مبيعات تطبيقات التوصيل',
  'delivery_apps talabat': 'كم مبيعات طلبات',
  loyalty: 'مبيعات بطاقة الولاء',
  complaints: 'في شكاوي اليوم؟',
  'complaints last7': 'هل توجد شكاوى هذا الأسبوع؟',
  reviews: 'اقرأ لي التقييمات',
  'custom hot': 'مبيعات المشروبات الساخنة',
  branches_selling: 'كم فرع شغال الحين',
  needs_look: 'أي فرع ما باع اليوم',
  'needs_look attention': 'ما الذي يحتاج إلى انتباه؟ | في مشاكل؟',
  'month_so_far month': 'شلون ماشي الشهر',
  'day_by_day last7': 'أفضل يوم هذا الأسبوع',
  'vs_previous7 last7': 'قارن هذا الأسبوع بالأسبوع الماضي',
  'month_by_month year': 'ما هو أفضل شهر',
  'month_kept month': 'كم ربحنا هالشهر',
  'food_cost month': 'كم تكلفة الطعام',
  'delivery_platforms month': 'كم عمولة التطبيقات',
  'payroll month': 'كم الرواتب',
  inbox: 'وش في صندوق الوارد',
  refuse: `مبيعات فرع الخور | مبيعات الوكير | المبيعات بدون لوسيل | مبيعات لوسيل والوكرة | مبيعات اليوم وأمس | مبيعات الساعة ٥
    | متوسط المبيعات | كم طلب اليوم | كم بنبيع اليوم | ليش المبيعات نازلة | مبيعات السنة الماضية | مبيعات الأسبوع الماضي
    | رواتب الشهر الماضي | كيف الجو اليوم | كم نبيع باليوم | كم باع أحمد | توقعات بكرة | كم طلبات اليوم | مبيعات رمضان | مبيعات من الأحد`,
};

// `everyday` is model-labelled too: idiom, trade slang and dictation, in both languages.
const TABLE = [ENGLISH, ARABIC, everyday].flatMap((table) =>
  Object.entries(table).flatMap(([reading, questions]) =>
    (Array.isArray(questions) ? questions : questions.split('|')).map((question) => [
      question.trim(),
      reading,
    ]),
  ),
);

test.each(TABLE)('%s → %s', (question, reading) => {
  expect(readingOf(question)).toBe(reading);
});

test('any jumble of words is refused, or read as a real scope and a period that has begun', () => {
  const words = JSON.stringify([english, arabic, names.named]).match(/[\p{L}\d]+/gu);
  const word = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...words) },
    fc.string({ unit: 'binary' }),
    fc.nat(2100).map(String),
  );
  const context = { query: { topic: 'takings', scope: 'all', period: 'today' } };
  const property = fc.property(fc.array(word, { maxLength: 6 }), (jumble) => {
    const { query = context.query } = understand(jumble.join(' '), context, setting);
    expect(choiceOf(query.period, setting.today)).not.toBeNull();
    expect(names.named.map(({ scope }) => scope)).toContain(query.scope);
  });
  fc.assert(property, { seed: 6, numRuns: 2000 });
});

test('one word that is not understood turns any answer into the refusal', () => {
  const stranger = fc.constantFrom('excluding', 'tomorrow', 'average', 'Khalid', 'باستثناء', 'غدا', 'متوسط');
  const property = fc.property(
    fc.constantFrom(...TABLE),
    stranger,
    ([question], word) => readingOf(`${question} ${word}`) === 'refuse',
  );
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('a name of thousands of words is known by its start', () => {
  const long = `Corniche ${Array.from({ length: 5000 }, (_, n) => `kiosk${n}`).join(' ')}`;
  const wordy = { ...setting, names: new NameBook([branch('long', 'karak', long)]) };
  const context = contextOf({ scope: 'all', period: 'today' }, [], wordy);
  expect(understand('sales in Corniche', context, wordy).query.scope).toBe('branch:long');
});
