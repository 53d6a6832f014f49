import { ok } from '@test/client';
import { screenshot, useBrowser } from './support/browser';
import { AWKWARD_TEXT, ITEMS, raise } from './support/inbox';
import { enterPin, openPhone, pairPhone } from './support/phone';
import { serveCompany, startProgram } from './support/server';

const newPage = useBrowser();
let company;
beforeEach(async () => {
  company = await serveCompany();
  await company.sell([
    { branch: 'West Bay', at: '2027-01-06T09:00:00', total: 1250.5 },
    { branch: 'Lusail', at: '2027-01-06T10:00:00', total: 700 },
    { branch: 'West Bay', at: '2027-01-05T19:00:00', total: 4321 },
    { branch: 'Lusail', at: '2027-01-05T20:00:00', total: 900 },
  ]);
});
afterEach(() => company.remove());

async function openHome(options = {}) {
  const phone = await openPhone(newPage, company, options);
  const { page, frame } = phone;
  const button = (name) => frame.getByRole('button', { name, exact: true });
  const answers = frame.getByTestId('answer');
  const sent = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/assistant/ask') && sent.push(request.postDataJSON()),
  );
  const send = async (question) => {
    await frame.getByLabel('Your question').fill(question);
    await button('Send').click();
  };
  const answer = async (index) => (await answers.nth(index).innerText()).replace(/\s+/g, ' ');
  return { ...phone, button, answers, sent, send, answer };
}

/** Chromium has no voices here, so this stands in for the browser's synthesiser and keeps what it was given. */
function installVoices() {
  const voices = [
    { voiceURI: 'cloud', name: 'Cloud', lang: 'en-US', localService: false },
    { voiceURI: 'first', name: 'First', lang: 'en-GB', localService: true },
    { voiceURI: 'second', name: 'Second', lang: 'en-US', localService: true },
  ];
  globalThis.spoken = [];
  globalThis.SpeechSynthesisUtterance = class {};
  Object.assign(globalThis.speechSynthesis, {
    getVoices: () => voices,
    speak(utterance) {
      globalThis.spoken.push({ text: utterance.text, voice: utterance.voice.name });
      setTimeout(() => utterance.onend({}));
    },
  });
}

test('check 10: a follow-up keeps the scope, and closing returns to the same scroll position', async () => {
  const { page, frame, button, sent, send, answer } = await openHome({ height: 640 });
  await frame.getByRole('button', { name: /All branches/ }).click();
  await frame.getByRole('radio', { name: /^West Bay/ }).click();
  const hero = frame.getByText('QAR 1,250.50').first();
  await hero.hover();
  const top = async () => (await hero.boundingBox()).y;
  const unscrolled = await top();
  await page.mouse.wheel(0, 12);
  while ((await top()) !== unscrolled - 12) await page.waitForTimeout(50);

  await button('Assistant').click();
  await screenshot(frame, 'assistant-starters');
  expect(await button('Hold to talk').count()).toBe(0);
  await send("today's sales");
  expect(await answer(0)).toMatch(/West Bay.*QAR 1,250.50|QAR 1,250.50.*West Bay/);
  await send('and yesterday?');
  expect(await answer(1)).toMatch(/West Bay.*QAR 4,321.00|QAR 4,321.00.*West Bay/);
  await screenshot(frame, 'assistant-follow-up');
  expect(sent[1].lastTurns.map(({ role, cards }) => [role, cards])).toEqual([
    ['user', []],
    ['assistant', []],
  ]);

  await button('Close').click();
  await hero.waitFor();
  expect(await top()).toBe(unscrolled - 12);
});

test('check 11: an expired session asks for the PIN once, then answers the question', async () => {
  const { frame, button, answers, sent, send, answer } = await openHome({
    prepare: (page) => page.clock.install(),
  });
  await button('Assistant').click();
  await send("today's sales");
  await answers.waitFor();

  await company.stop();
  const nextDay = ['serve', '--preview', '--now', '2027-01-07T09:00:00+03:00'];
  company = await startProgram(nextDay, {
    dataDir: company.dataDir,
    port: Number(new URL(company.url).port),
  });
  await send('and yesterday?');
  await frame.getByRole('heading', { name: 'Enter your PIN' }).waitFor();
  await screenshot(frame, 'assistant-pin');
  expect(await frame.innerText()).toContain('and yesterday?');
  expect(await frame.innerText()).not.toContain('QAR');

  await enterPin(frame);
  expect(await answer(1)).toContain('QAR 1,950.50');
  expect(sent.map(({ text }) => text)).toEqual(["today's sales", 'and yesterday?', 'and yesterday?']);
  expect(await frame.getByText('Enter your PIN').count()).toBe(0);
});

test('every starter is answered, and the last ten turns go with each question', async () => {
  const { frame, panel, button, sent, send, answer } = await openHome();
  await button('Assistant').click();
  const starters = await frame.getByRole('button', { name: /\?$/ }).allInnerTexts();
  expect(starters).toHaveLength(4);
  await button(starters[0]).click();
  for (const [index, next] of [
    ...starters.slice(1),
    'Will it rain?',
    'Sales today',
    'Sales yesterday',
  ].entries()) {
    const refused = (await answer(index)).includes("I can only answer from your company's records.");
    expect([sent[index].text, refused]).toEqual([sent[index].text, sent[index].text === 'Will it rain?']);
    await screenshot(frame, `assistant-answer-${index}`);
    await send(next);
  }
  await answer(6);
  expect(sent[6].lastTurns).toHaveLength(10);
  expect(sent[6].lastTurns[0].text).toBe(starters[1]);

  await panel.poll();
  expect(await frame.getByText('Sales yesterday', { exact: true }).isVisible()).toBe(true);
});

test('a question in the other language gets a card that is wholly in that language', async () => {
  const { button, send, answers } = await openHome();
  await button('Assistant').click();
  await send('كم مبيعات اليوم؟');
  const card = answers.getByTestId('answer-card');
  const words = await card.innerText();
  expect(words).toContain('1,950.50 ر.ق');
  expect(words.replace(/West Bay|Lusail/g, '')).not.toMatch(/[a-z]/i);
  expect(await card.evaluate((element) => element.matches(':dir(rtl)'))).toBe(true);
});

test('a question that fails can be tried again, and a wrong answer reaches Head Office', async () => {
  const { page, frame, button, send, answer } = await openHome();
  await button('Assistant').click();
  const held = new Promise((resolve) => page.route('**/assistant/ask', resolve, { times: 1 }));
  await send('Sales today');
  await frame.getByText('Checking your records…').waitFor();
  await screenshot(frame, 'assistant-thinking');
  await (await held).abort();
  await button('Try again').waitFor();
  await screenshot(frame, 'assistant-failed');
  await button('Try again').click();
  expect(await answer(0)).toContain('QAR 1,950.50');

  await button('Read aloud').click();
  await frame.getByText(/no offline voice/).waitFor();
  await button('Report as wrong').click();
  await frame.getByText('Reported to Head Office').waitFor();
  expect(JSON.stringify(await ok(company.office.get('/office/api/assistant/flags')))).toContain(
    'Sales today',
  );
});

test('the conversation outlasts closing the assistant, but not disconnecting', async () => {
  const { frame, panel, button, answers, send } = await openHome();
  await button('Assistant').click();
  await send('Sales today');
  await answers.waitFor();
  await frame.getByLabel('Your question').fill('and in Lus');
  await button('Close').click();
  await button('Assistant').click();
  expect(await answers.count()).toBe(1);
  expect(await frame.getByLabel('Your question').inputValue()).toBe('and in Lus');

  await button('Close').click();
  await button('Settings').click();
  await button('Disconnect this phone').click();
  await button('Disconnect').click();
  await pairPhone({ frame, panel }, (await company.newCode()).link);
  await enterPin(frame);
  await button('Assistant').click();
  await frame.getByText('Ask about your restaurants').waitFor();
  expect(await frame.getByLabel('Your question').inputValue()).toBe('');
});

test('an awkward 5,000-character complaint is shown whole, and read to its end in the chosen voice', async () => {
  await raise(company, [{ ...ITEMS.review, review: { ...ITEMS.review.review, text: AWKWARD_TEXT } }]);
  const { page, frame, button, answers, send } = await openHome({
    prepare: (page) => page.addInitScript(installVoices),
  });
  await button('Settings').click();
  await screenshot(frame, 'settings');
  await frame.getByRole('button', { name: /Read-aloud voice/ }).click();
  expect(await frame.getByRole('radio', { name: /Cloud/ }).count()).toBe(0);
  await frame.getByRole('radio', { name: /Second/ }).click();
  await frame.getByRole('radio', { name: /Second/, checked: true }).waitFor();
  await screenshot(frame, 'settings-voice');
  await button('Close').click();
  await button('Back').click();

  await button('Assistant').click();
  await send('Any complaints today?');
  expect((await answers.textContent()).split(AWKWARD_TEXT)).toHaveLength(2);
  await screenshot(frame, 'assistant-awkward');
  await button('Read aloud').click();
  await page.waitForFunction(() => globalThis.spoken.some(({ text }) => text.includes('THE END')));
  const spoken = await page.evaluate(() => globalThis.spoken);
  expect(spoken.map(({ text }) => text).join('')).toContain(AWKWARD_TEXT);
  expect(new Set(spoken.map(({ voice }) => voice))).toEqual(new Set(['Second']));
});
