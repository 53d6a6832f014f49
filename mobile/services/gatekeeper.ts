import type { Company } from '@owner-dashboard/shared';
import { advance, COLD_START, stageOf, type Farewell, type GateEvent, type GateState } from '../session/gate';
import { callServer } from './api';
import type { ApiCall, ApiResult } from './api.types';
import { hasPasscode, promptUnlock } from './device/lock';
import { watchNetwork } from './device/network';
import { readClocks, shieldAppSwitcher, watchForeground } from './device/presence';
import { observable } from './observable';
import { vault } from './vault';

const COMPANY = 'company';
/** Kept apart from the company, since the lock screen shows it before anything else may be decrypted. */
const LOGO = 'logo';

export interface PhoneState {
  gate: GateState;
  company: Company | null;
  logo: string | null;
  online: boolean;
  /** The route key of a screen that asks for the PIN itself. */
  inlineScreen: string | null;
}

/** Feeds the gate with what the device and the server say, and holds requests and storage to its decision. */
export class Gatekeeper {
  readonly state = observable<PhoneState>({
    gate: COLD_START,
    company: null,
    logo: null,
    online: true,
    inlineScreen: null,
  });
  private readonly remembered = new Map<string, unknown>();

  get gate(): GateState {
    return this.state.get().gate;
  }

  dispatch(event: GateEvent): void {
    const gate = advance(this.gate, event);
    if (gate.era === this.gate.era) return this.state.set({ gate });
    this.remembered.clear();
    this.state.set({ gate, company: null, logo: null });
  }

  /** Starts listening to the device, and returns the way to stop. */
  start(): () => void {
    const stops = [
      watchNetwork((online) => this.state.set({ online })),
      watchForeground((inFront) => {
        this.dispatch({ type: inFront ? 'returned' : 'left', at: readClocks() });
        if (inFront) void this.checkDevice();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Looks for a passcode, and only then reads storage if that is still to do. */
  async checkDevice(): Promise<void> {
    // On Android this holds for one window, and is refused until there is one, so every return asks again.
    const shielded = shieldAppSwitcher().catch(() => undefined);
    const set = await hasPasscode().catch(() => false);
    await shielded;
    this.dispatch({ type: 'passcode_checked', set });
    const { era, storage } = this.gate;
    if (!set || storage === 'read') return;
    try {
      const stored = await vault.open();
      const logo = stored.pairing && (await vault.readSnapshot<string>(LOGO));
      if (era === this.gate.era && logo) this.state.set({ logo });
      this.dispatch({ type: 'storage_read', era, ...stored });
    } catch {
      this.dispatch({ type: 'storage_failed', era });
    }
  }

  /** One prompt at a time: a second would take the place of the first. */
  async unlock(message: string, cancelLabel: string): Promise<void> {
    const { era, lock } = this.gate;
    if (stageOf(this.gate) !== 'unlock' || lock === 'prompting') return;
    this.dispatch({ type: 'prompt_opened' });
    const passed = await promptUnlock(message, cancelLabel).catch(() => false);
    this.dispatch({ type: 'prompt_closed', era, passed, at: readClocks() });
  }

  async unpair(farewell: Farewell): Promise<void> {
    this.dispatch({ type: 'unpaired', era: this.gate.era, farewell });
    await vault.wipe();
  }

  /** Calls the paired server. A reply that outlives its pairing is dropped, and `revoked` wipes the phone. */
  async send<Data>(call: ApiCall, language: string): Promise<ApiResult<Data>> {
    const { era, pairing, session } = this.gate;
    const revoked = { ok: false, problem: { kind: 'revoked' } } as const;
    if (!pairing) return revoked;
    const { serverUrl, companyKey } = pairing;
    const result = await callServer<Data>({ serverUrl, companyKey, token: session?.token, language }, call);
    if (era !== this.gate.era) return revoked;
    if (!result.ok && result.problem.kind === 'revoked') await this.unpair('revoked');
    return result;
  }

  /** A signed-in call. Nothing is sent unless the gate is open. */
  async request<Data>(call: ApiCall, language: string): Promise<ApiResult<Data>> {
    const { era, pairing, session } = this.gate;
    if (!session) return { ok: false, problem: { kind: pairing ? 'expired' : 'revoked' } };
    if (stageOf(this.gate) !== 'figures') return { ok: false, problem: { kind: 'unreachable' } };
    const result = await this.send<Data>(call, language);
    if (result.ok || result.problem.kind !== 'expired') return result;
    this.dispatch({ type: 'expired', era, token: session.token });
    // A session that outlasts that event is newer than the token that was turned down.
    if (this.gate.session) return this.request(call, language);
    void vault.saveSession(null);
    return result;
  }

  /** What was last fetched or decrypted under this key since the app opened. */
  peek<Data>(key: string): Data | null {
    return (this.remembered.get(key) as Data | undefined) ?? null;
  }

  async recall<Data>(key: string): Promise<Data | null> {
    const { era } = this.gate;
    if (!this.remembered.has(key) && stageOf(this.gate) === 'figures') {
      const stored = await vault.readSnapshot<Data>(key);
      if (stored && era === this.gate.era && !this.remembered.has(key)) this.remembered.set(key, stored);
    }
    return this.peek(key);
  }

  /** `era` is the one in which the data was asked for. */
  keep(era: number, key: string, data: unknown): void {
    if (era !== this.gate.era) return;
    this.remembered.set(key, data);
    void vault.saveSnapshot(key, data);
  }

  async refreshCompany(language: string): Promise<void> {
    const { era } = this.gate;
    const show = (company: Company | null): void => {
      if (company && era === this.gate.era) this.state.set({ company, logo: company.logo });
    };
    void this.recall<Company>(COMPANY).then(show);
    const result = await this.request<Company>({ method: 'GET', path: '/company' }, language);
    if (!result.ok) return;
    this.keep(era, COMPANY, result.data);
    this.keep(era, LOGO, result.data.logo);
    show(result.data);
  }
}
