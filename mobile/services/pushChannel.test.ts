import { createPollingPushChannel } from './pushChannel';

function listening() {
  const channel = createPollingPushChannel();
  const handler = jest.fn();
  return { channel, handler, unsubscribe: channel.onMessage(handler) };
}

test('raises one message, with no figures, each time the sequence passes its highest', async () => {
  const { channel, handler } = listening();
  await channel.register();
  [7, 7, 9, 8, 9, 10].forEach(channel.observe);
  expect(handler.mock.calls).toEqual([[{ kind: 'inbox' }], [{ kind: 'inbox' }]]);
});

test("announces a company's very first item", async () => {
  const { channel, handler } = listening();
  await channel.register();
  [0, 1].forEach(channel.observe);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('is silent before registering and after unsubscribing', async () => {
  const { channel, handler, unsubscribe } = listening();
  [1, 2].forEach(channel.observe);
  await channel.register();
  unsubscribe();
  channel.observe(3);
  expect(handler).not.toHaveBeenCalled();
});
