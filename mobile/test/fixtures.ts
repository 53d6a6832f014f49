export const SERVER_URL = 'https://office.example.com';
export const CODE = 'BCDFGHJKLMNP';
export const LINK = `${SERVER_URL}/pair#${CODE}`;
export const PIN = '048291';
export const OTP = '735104';
export const LOGO = 'data:image/png;base64,bG9nbw==';

export const pairing = {
  serverName: 'Doha office',
  companyName: 'Test Group',
  companyId: 'c1',
  deviceId: 'd1',
};

export const company = {
  name: 'Test Group',
  logo: LOGO,
  brands: [{ id: '1', name: 'Karak House', branchIds: ['1'] }],
  branches: [
    { id: '1', name: 'West Bay', brandId: '1', sellingToday: true, needsLook: false, closed: false },
  ],
  utcOffset: 180,
};

const uncompared = (takings) => ({
  takings,
  comparable: false,
  compareTakings: null,
  changePercent: null,
  compareLabel: 'No fair comparison',
  changeLabel: 'No fair comparison',
  reason: 'no_earlier_sales',
  reasonText: 'There were no sales to compare with.',
  notTrading: [],
});

const windows = {
  current: { from: '2027-01-06T00:00', to: '2027-01-06T14:02', label: 'Today, to 14:02' },
  earlier: null,
};

export const dashboard = (takings, period) => ({
  ...uncompared(takings),
  scope: { kind: 'all', id: null, label: 'All branches' },
  period,
  asOf: new Date().toISOString(),
  currency: 'QAR',
  utcOffset: 180,
  windows,
  series: [{ t: '14:00', value: takings, x: 14, label: 'By 14:00' }],
  compareSeries: [],
  axis: { length: 24, ticks: [{ x: 0, label: '00:00' }] },
  receivedLabel: null,
  tiles: [],
  unread: 0,
  inboxSequence: 1,
});

export const tilePage = (id, takings) => ({
  id,
  type: id,
  order: 0,
  title: 'Takings',
  headline: `QAR ${takings}`,
  caption: '',
  value: takings,
  comparable: false,
  detail: { windowLabel: windows.current.label, comparison: uncompared(takings), windows, rows: [] },
  asOf: new Date().toISOString(),
  utcOffset: 180,
});

export const inboxItem = {
  id: '1',
  kind: 'money_note',
  title: 'Drawer short',
  body: 'The drawer was short at close.',
  branchId: '1',
  branchName: 'West Bay',
  createdAt: '2027-01-06T08:00:00.000Z',
  utcOffset: 180,
  status: 'open',
  read: false,
  isMoney: true,
  needsDesktopApproval: false,
  approval: null,
  handledReason: null,
  dayClose: null,
  review: null,
};

export const answer = (conversationId, takings) => ({
  id: 'a1',
  conversationId,
  role: 'assistant',
  text: `Takings today are QAR ${takings}.`,
  cards: [],
  createdAt: new Date().toISOString(),
  flaggedWrong: false,
  understood: { topic: 'takings', scope: 'all', period: 'today' },
});
