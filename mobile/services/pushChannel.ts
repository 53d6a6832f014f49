/** Says only that something arrived: a push never carries figures. */
export interface PushMessage {
  kind: 'inbox';
}

export interface PushChannel {
  register: () => Promise<void>;
  /** Returns the way to unsubscribe. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}

export interface PollingPushChannel extends PushChannel {
  /** Takes each poll's `inboxSequence`. The first only sets the mark that later ones must pass. */
  observe: (inboxSequence: number) => void;
}

/** The channel with no vendor behind it: it raises its messages from the dashboard's poll. */
export function createPollingPushChannel(): PollingPushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let registered = false;
  let highest: number | null = null;
  return {
    async register() {
      registered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    observe(inboxSequence) {
      const rose = highest !== null && inboxSequence > highest;
      highest = Math.max(highest ?? 0, inboxSequence);
      if (rose && registered) handlers.forEach((handler) => handler({ kind: 'inbox' }));
    },
  };
}
