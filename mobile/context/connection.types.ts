import type { Company } from '@owner-dashboard/shared';
import type { ApiCall, ApiProblem, ApiResult } from '../services/api.types';

/** What the screens behind the gate know of the paired, signed-in phone. */
export interface Connection {
  serverName: string;
  host: string;
  deviceName: string;
  ownerName: string;
  /** The last known brands, branches and logo; null until first fetched. */
  company: Company | null;
  refreshCompany: () => void;
  /** True only while figures may show: in the foreground, unlocked and signed in. */
  active: boolean;
  /** False while the phone has no network. */
  online: boolean;
  /** Never throws. Expiry and revocation are acted on before the result comes back. */
  request: <Data>(call: ApiCall) => Promise<ApiResult<Data>>;
}

/** A server resource that is cached, polled while its screen is in front, and never shown under another key. */
export interface LiveResource<Data> {
  data: Data | null;
  /** True once the latest fetch has succeeded; false for cached or kept data. */
  live: boolean;
  /** True until the first fetch since opening, unlocking or changing the key has ended. */
  loading: boolean;
  problem: ApiProblem | null;
  refresh: () => Promise<void>;
}
