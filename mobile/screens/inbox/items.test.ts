import { createFormat } from '@owner-dashboard/shared';
import fc from 'fast-check';
import { joinPages, raisedAt, withProgress } from './items';

const PAGE = 5;
/** Items `newest` down to `oldest`, as the server pages them. */
const page = (newest, oldest) => ({
  items: Array.from({ length: newest - oldest + 1 }, (_, index) => ({ id: String(newest - index) })),
  nextCursor: oldest > 1 ? String(oldest) : null,
});

test('new arrivals never open a gap or double an item in a list that has been paged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 15 }), fc.nat(12), (pagedTo, arrivals) => {
      const newest = 25 + arrivals;
      const oldest = arrivals < PAGE ? pagedTo : newest - PAGE + 1;
      expect(joinPages(page(newest, newest - PAGE + 1), page(25, pagedTo))).toEqual(page(newest, oldest));
    }),
    { seed: 5 },
  );
});

test('a stale copy brings its content but cannot reopen a handled item', () => {
  const stale = { id: '1', title: 'Corrected', status: 'open', read: false, handledReason: null };
  const known = { id: '1', title: 'First', status: 'handled', read: true, handledReason: 'Counted twice' };
  expect(withProgress(stale, known)).toEqual({ ...known, title: 'Corrected' });
});

test('an item that another owner handled shows as handled, with their reason', () => {
  const fetched = { id: '1', status: 'handled', read: true, handledReason: 'Recounted' };
  expect(withProgress(fetched, { id: '1', status: 'open', read: true, handledReason: null })).toEqual(
    fetched,
  );
});

test("an item's time is the company's", () => {
  const item = { createdAt: '2027-01-05T21:30:00Z', utcOffset: 180 };
  const format = createFormat({ language: 'en', arabicDigits: false });
  expect(raisedAt(item, format, 'dddd D MMMM')).toBe('Wednesday 6 January · 00:30');
});
