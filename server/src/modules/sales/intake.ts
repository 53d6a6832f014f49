import type { AppContext } from '@/context';
import type { Db } from '@/database/database';
import { inTurns, type Call } from '@/database/in-turns';
import { requireCompany, type CompanyRow } from '@/modules/company/company.repository';
import { Refusal } from '@/refusal';
import type { Sale } from './sale-rows';
import { storeSales, tally, type Outcome } from './sales.service';

/** Checks a request's sales. It runs in the write, since their times are read in the company's time zone. */
type ReadSales = (company: CompanyRow) => Sale[];
type Request = Call<ReadSales, Outcome>;

/**
 * Takes the live feed's requests. Storing one sale takes as many queries as storing a hundred, so requests
 * that are waiting together are stored as one batch. Each is still stored or refused whole, and on its own.
 */
export function salesIntake({ database, clock }: AppContext): (read: ReadSales) => Promise<Outcome> {
  /** Gives what to tell each request once the write is on disk. */
  async function store(db: Db, requests: readonly Request[]): Promise<(() => void)[]> {
    const company = await requireCompany(db);
    const sound = requests.flatMap(({ item: read, resolve, reject }) => {
      try {
        return { sales: read(company), resolve };
      } catch (error) {
        reject(error);
        return [];
      }
    });
    const all = sound.flatMap(({ sales }) => sales);
    const { fates } = await storeSales(db, all, { receivedAt: clock(), importId: null });
    return sound.map(({ sales, resolve }) => {
      const outcome = tally(fates.splice(0, sales.length));
      return () => resolve(outcome);
    });
  }

  async function serve(gather: () => Request[]): Promise<void> {
    let requests: Request[] = [];
    try {
      for (const answer of await database.write((db) => store(db, (requests = gather())))) answer();
    } catch (error) {
      if (!(error instanceof Refusal) || requests.length < 2) throw error;
      // Only a request that is alone can be told that the refusal is its own.
      await Promise.all(requests.map((request) => serve(() => [request]).catch(request.reject)));
    }
  }

  return inTurns(serve);
}
