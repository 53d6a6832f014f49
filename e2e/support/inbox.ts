import { ok } from '@test/client';

const item = (kind, createdAt, title, more) => ({
  id: kind,
  kind,
  createdAt,
  title,
  branch: 'West Bay',
  ...more,
});

/** One item of each kind, in the order of the phone's filters. */
export const ITEMS = {
  day_close: item('day_close', '2027-01-05T23:48:00', 'Evening drawer', {
    dayClose: {
      float: 500,
      expected: 2840,
      counted: 2795,
      payments: [
        { method: 'Card', amount: 7410.5 },
        { method: 'Cash', amount: 2340 },
      ],
    },
  }),
  money_note: item('money_note', '2027-01-06T11:20:00', 'Refund for a cancelled banquet', {
    body: 'The guest paid QAR 1,800.00 in advance and cancelled in time.',
    needsDesktopApproval: true,
  }),
  review: item('review', '2027-01-06T10:05:00', 'Cold delivery', {
    review: {
      stars: 2,
      channel: 'Talabat',
      text: 'The machboos came cold, an hour late. The karak was good.',
    },
  }),
  alarm: item('alarm', '2027-01-06T04:12:00', 'Freezer door open', { body: 'It stood open for 20 minutes.' }),
  stock: item('stock', '2027-01-05T16:30:00', 'Saffron is running low', { body: 'Two days are left.' }),
  people: item('people', '2027-01-04T09:00:00', 'Grill cook on leave', {
    body: 'Cover is needed on Friday.',
  }),
};

/** 5,000 characters of everything that could be mistaken for something other than text. */
export const AWKWARD_TEXT =
  `<img src=x> <b>"Cold"</b> & 'late' 😠 الطعام بارد جدًا. `.repeat(100).slice(0, 4993) + 'THE END';

export const raise = (company, items) => ok(company.till.post('/records/inbox', { items }));
