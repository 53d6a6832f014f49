import { ok, OWNER } from '@test/client';
import { startCompany } from '@test/company';

let company;
beforeAll(async () => {
  company = await startCompany();
});
afterAll(() => company.stop());

const pathOf = (id) => `/inbox/${encodeURIComponent(id)}`;
const send = (...items) => company.till.post('/records/inbox', { items });
const read = (id) => ok(company.phone.get(pathOf(id)));
const handle = (id, reason = undefined) => company.phone.post(`${pathOf(id)}/handle`, { reason });
const decide = (id, approval, revision) =>
  company.office.post(`/office/api${pathOf(id)}/decision`, { approval, revision });
const note = (id, rest = {}) => ({ id, kind: 'money_note', title: 'Paid from the drawer', ...rest });
const close = (id, counted) =>
  note(id, {
    kind: 'day_close',
    isMoney: false,
    dayClose: { float: 500, expected: 2840.1, counted, difference: 0 },
  });

test('check 8: a money note clears only with a reason, and a repeat keeps the first', async () => {
  await ok(send(note('a/b ?#1')));
  for (const reason of [undefined, '', '  ok    ', '👍👍👍'])
    expect((await handle('a/b ?#1', reason)).status).toBe(400);
  expect((await read('a/b ?#1')).status).toBe('open');
  await ok(handle('a/b ?#1', ' Counted twice, fine '));
  const done = { status: 'handled', handledReason: 'Counted twice, fine', read: true };
  expect(await ok(handle('a/b ?#1', 'Another reason'))).toMatchObject(done);

  await ok(send(note('a/b ?#1', { title: 'Corrected', status: 'open', handledReason: null })));
  expect(await read('a/b ?#1')).toMatchObject({ ...done, title: 'Corrected' });
  const { items } = await ok(company.office.get('/office/api/inbox?status=handled'));
  expect(items).toMatchObject([{ ...done, handledBy: OWNER.name }]);
});

test('the server works out a drawer’s difference and which items are money', async () => {
  const asks = note('asks', { kind: 'stock', needsDesktopApproval: true });
  await ok(
    send(
      close('short', 2795),
      close('even', 2840.1),
      asks,
      note('alarm', { kind: 'alarm', status: 'handled' }),
    ),
  );
  expect(await read('short')).toMatchObject({ isMoney: true, dayClose: { difference: -45.1 } });
  expect(await read('asks')).toMatchObject({ isMoney: true, approval: 'pending' });
  expect(await read('alarm')).toMatchObject({ isMoney: false, status: 'open', approval: null });
  expect(await ok(handle('even'))).toMatchObject({ isMoney: false, status: 'handled', handledReason: null });
});

test('an approval covers only the content that Head Office saw', async () => {
  const asking = (title) => note('refund', { title, needsDesktopApproval: true });
  await ok(send(asking('Refund QAR 100')));
  expect((await ok(handle('refund', 'Seen and agreed'))).approval).toBe('pending');

  await ok(send({ ...asking('Refund QAR 200'), needsDesktopApproval: false, approval: 'approved' }));
  expect((await decide('refund', 'approved', 1)).status).toBe(409);
  expect((await read('refund')).approval).toBe('pending');
  await ok(decide('refund', 'approved', 2));
  await ok(decide('refund', 'approved', 2));
  expect((await decide('refund', 'declined', 2)).status).toBe(409);

  expect(await ok(send(asking('Refund QAR 200')))).toEqual({ added: 0, updated: 0, unchanged: 1 });
  const { status, data } = await send(note('beside it'), asking('Refund QAR 9,000'));
  expect([status, data.message]).toEqual([409, expect.stringContaining('items[1] was approved')]);
  expect(await read('refund')).toMatchObject({ title: 'Refund QAR 200', approval: 'approved' });
  expect((await company.phone.get(pathOf('beside it'))).status).toBe(404);
});

test('the poll counts unread items, and its sequence rises only with a new one', async () => {
  const before = await company.dashboard();
  const raised = await ok(
    company.office.post('/office/api/inbox', { kind: 'people', title: 'Rota', branchId: null }),
  );
  await ok(send(note('new')));
  const after = await company.dashboard();
  expect(after.unread).toBe(before.unread + 2);
  expect(after.inboxSequence).toBeGreaterThan(before.inboxSequence);
  expect((await decide(raised.id, 'approved', 1)).status).toBe(409);

  await ok(company.phone.post(`${pathOf(raised.id)}/read`));
  await ok(send(note('new', { body: 'More words' })));
  expect(await company.dashboard()).toMatchObject({
    unread: before.unread + 1,
    inboxSequence: after.inboxSequence,
  });
});

test('paging gives each item once, newest first, while more arrive', async () => {
  const review = (id, createdAt) => ({
    id,
    kind: 'review',
    title: 'Review',
    createdAt,
    review: { stars: 4 },
  });
  const items = Array.from({ length: 130 }, (_, index) =>
    review(`r${index}`, `2027-01-0${1 + (index % 3)}T10:00`),
  );
  await ok(send(...items));
  const seen = [];
  let cursor;
  do {
    const page = await ok(company.phone.get('/inbox', { params: { kind: 'review', cursor } }));
    seen.push(...page.items);
    cursor = page.nextCursor;
    await ok(send(review(`late ${seen.length}`)));
  } while (cursor);
  expect(seen.map(({ id }) => id).sort()).toEqual(items.map(({ id }) => id).sort());
  const times = seen.map(({ createdAt }) => createdAt);
  expect(times).toEqual([...times].sort().reverse());
});

describe('a handled item that is sent again', () => {
  const openFor = async (title, headers = {}) => {
    const { items } = await ok(company.phone.get('/inbox?status=open', { headers }));
    return items.filter((item) => item.title.endsWith(title));
  };
  const drawer = (title, counted, rest = {}) => ({
    ...close(title, counted),
    title,
    branch: 'North',
    createdAt: '2027-01-02T23:50',
    ...rest,
  });

  test('with a drawer that is now short comes back as a new item, and keeps its own status', async () => {
    await ok(send(drawer('Friday close', 2840.1)));
    await ok(handle('Friday close', 'All there'));
    const before = await company.dashboard();
    const corrected = drawer('Friday close', 2340.1);
    expect(await ok(send(corrected))).toEqual({ added: 0, updated: 1, unchanged: 0 });
    await ok(send(corrected));

    const after = await company.dashboard();
    expect([after.unread, after.inboxSequence]).toEqual([before.unread + 1, before.inboxSequence + 1]);
    const [newest] = (await ok(company.phone.get('/inbox'))).items;
    expect(newest).toMatchObject({
      title: 'Corrected: Friday close',
      body: 'This item of 2 January was changed after it was marked handled.',
      branchName: 'North',
      status: 'open',
      read: false,
      dayClose: { difference: -500 },
    });
    expect((await handle(newest.id)).status).toBe(400);
    expect(await read('Friday close')).toMatchObject({ status: 'handled', handledReason: 'All there' });
    expect(await openFor('Friday close', { 'Accept-Language': 'ar-u-nu-arab' })).toMatchObject([
      { title: 'تصحيح: Friday close', body: expect.stringContaining('٢ يناير') },
    ]);
  });

  test('has one open correction at a time, and every reason stays', async () => {
    await ok(send(drawer('Sunday close', 2800.1)));
    await ok(handle('Sunday close', 'Change given twice'));
    await ok(send(drawer('Sunday close', 2700.1), drawer('Sunday close', 2600.1)));
    const [first, ...others] = await openFor('Sunday close');
    expect([first.dayClose.difference, others]).toEqual([-240, []]);

    await ok(handle(first.id, 'Paid to the baker'));
    await ok(send(drawer('Sunday close', 2840.1)));
    expect(await openFor('Sunday close')).toMatchObject([{ dayClose: { difference: 0 } }]);
    expect(await read(first.id)).toMatchObject({
      handledReason: 'Paid to the baker',
      dayClose: { difference: -240 },
    });
    expect((await read('Sunday close')).handledReason).toBe('Change given twice');
  });

  test('with other words, or with a drawer that still balances, raises nothing', async () => {
    await ok(send(drawer('Monday close', 2800), drawer('Tuesday close', 2840.1)));
    await ok(handle('Monday close', 'Counted twice, fine'));
    await ok(handle('Tuesday close'));
    const { inboxSequence } = await company.dashboard();
    const resent = await ok(
      send(
        drawer('Monday close', 2800, { title: 'Monday night', body: 'Counted by the manager' }),
        drawer('Tuesday close', 0, { dayClose: { float: 500, expected: 3000, counted: 3000 } }),
      ),
    );
    expect([resent.updated, (await company.dashboard()).inboxSequence]).toEqual([2, inboxSequence]);
  });

  test('as a request for money is put to the owner again, and to Head Office only once', async () => {
    const bread = note('bread', { kind: 'review', title: 'Burnt bread', review: { stars: 3 } });
    await ok(send(bread));
    await ok(handle('bread'));
    await ok(send({ ...bread, needsDesktopApproval: true }));
    expect(await openFor('Burnt bread')).toMatchObject([
      { kind: 'money_note', review: null, approval: null },
    ]);
    expect((await read('bread')).approval).toBe('pending');
  });
});

test('a review of markup, emoji and two languages comes back whole', async () => {
  const text = `<b>"it's"</b> 😀 ممتاز `.padEnd(5000, 'x');
  await ok(
    send({
      id: 'long',
      kind: 'review',
      title: text,
      branch: 'North',
      review: { stars: 1, text, channel: 'Web' },
    }),
  );
  expect(await read('long')).toMatchObject({ title: text, branchName: 'North', review: { text } });
  expect((await company.tile('complaints')).detail.rows[0].text).toBe(text);
});

test('a review of 5,000 emoji is taken whole', async () => {
  const text = '😀'.repeat(5000);
  await ok(send(note('emoji', { kind: 'review', review: { stars: 5, text } })));
  expect((await read('emoji')).review.text).toBe(text);
});

test('text that a till cut off in the middle of an emoji can be sent again', async () => {
  const cut = 'Cake 🎂'.slice(0, -1);
  const lines = [{ item: cut, quantity: 1, amount: 5 }];
  const batches = {
    sales: { sales: [{ id: cut, branch: cut, at: '2027-01-06T12:00', total: 5, lines }] },
    costs: { costs: [{ id: cut, date: '2027-01-06', category: 'food', amount: 5 }] },
    inbox: { items: [note(cut)] },
  };
  for (const [route, batch] of Object.entries(batches)) {
    await ok(company.till.post(`/records/${route}`, batch));
    expect(await ok(company.till.post(`/records/${route}`, batch))).toMatchObject({ unchanged: 1 });
  }
});

test.each([
  ['items[0].review', { kind: 'review' }],
  ['items[0].review.stars', { kind: 'review', review: { stars: 6 } }],
  ['items[0].dayClose', { dayClose: { float: 1, expected: 1, counted: 1 } }],
  ['items[0].needsApproval', { needsApproval: true }],
  ['items[0].id', { id: '..' }],
])('a bad %s is refused by name', async (field, fault) => {
  const { status, data } = await send(note('bad', fault));
  expect([status, data.message]).toEqual([400, expect.stringContaining(field)]);
});

test('a bad cursor is a 400, and an unknown item a 404', async () => {
  expect((await company.phone.get('/inbox?cursor=soon')).status).toBe(400);
  expect((await company.phone.get('/inbox/%00')).status).toBe(404);
  expect((await handle('unknown', 'A good reason')).status).toBe(404);
});
