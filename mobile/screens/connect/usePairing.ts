import type { PairingLink, ResolvedPairing } from '@owner-dashboard/shared';
import { useRef, useState } from 'react';
import { useGate } from '../../context/GateContext';
import { confirmPairing, resolveCode, type PairingProblem } from '../../services/access';

export type Offer = PairingLink & ResolvedPairing;

export interface PairingFlow {
  /** The server that a code led to, waiting for the owner's yes. */
  offer: Offer | null;
  busy: boolean;
  problem: PairingProblem | null;
  look: (link: PairingLink) => void;
  confirm: () => void;
  reset: () => void;
}

export function usePairing(): PairingFlow {
  const { keeper, language } = useGate();
  const [offer, setOffer] = useState<Offer | null>(null);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PairingProblem | null>(null);
  // A camera reports the same code many times before the next render.
  const underWay = useRef(false);

  const attempt = async (work: () => Promise<PairingProblem | null>): Promise<void> => {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setProblem(null);
    setProblem(await work());
    setBusy(false);
    underWay.current = false;
  };

  return {
    offer,
    busy,
    problem,
    look: ({ address, code }) =>
      void attempt(async () => {
        const result = await resolveCode({ address, code }, language);
        if (!result.ok) return result.problem;
        setOffer({ ...result.data, address, code });
        return null;
      }),
    confirm: () => void (offer && attempt(() => confirmPairing(keeper, offer, language))),
    reset() {
      if (underWay.current) return;
      setOffer(null);
      setProblem(null);
    },
  };
}
