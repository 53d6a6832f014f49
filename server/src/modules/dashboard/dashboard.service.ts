import type { Company, Dashboard, Period } from '@owner-dashboard/shared';
import { findLogo } from '@/modules/company/company.repository';
import { isClosedBy } from '@/modules/comparison/branch-facts';
import { needsALook } from '@/modules/comparison/trading';
import type { Figures } from '@/modules/figures/figures';
import { lineFor } from '@/modules/figures/line';
import { inboxStanding } from '@/modules/inbox/inbox.repository';
import { toIso } from '@/time/instants';
import { gridFor } from './tiles.service';

export type Hero = Omit<Dashboard, 'tiles' | 'unread' | 'inboxSequence'>;

export async function heroFor(figures: Figures, period: Period): Promise<Hero> {
  const { comparison, verdict, windows } = await figures.compare(period);
  const asOf = toIso(figures.instant);
  return {
    scope: figures.scope,
    period,
    asOf,
    fetchedAt: asOf,
    live: true,
    currency: 'QAR',
    utcOffset: figures.utcOffset,
    ...comparison,
    windows: figures.wording.windows(windows),
    ...(await lineFor(figures, period)),
    receivedLabel: figures.wording.received(verdict),
  };
}

export async function dashboardFor(figures: Figures, period: Period): Promise<Dashboard> {
  return {
    ...(await heroFor(figures, period)),
    tiles: await gridFor(figures, period),
    ...(await inboxStanding(figures.db)),
  };
}

/** The company as the scope picker shows it. `figures` is for the scope `all`. */
export async function companyFor(figures: Figures): Promise<Company> {
  const { directory, company, now } = figures;
  const today = await figures.compare('today');
  const brandOf = new Map(directory.branches.map((branch) => [branch.id, String(branch.brand_id)]));
  const branches = today.branches.map((branch) => ({
    id: String(branch.id),
    name: branch.label,
    brandId: brandOf.get(branch.id) ?? '',
    sellingToday: branch.current.soldByCut,
    needsLook: needsALook(branch, today.windows),
    closed: isClosedBy(branch, now.day),
  }));
  const brands = directory.brands.map(({ id, label }) => ({
    id: String(id),
    name: label,
    branchIds: branches.filter(({ brandId }) => brandId === String(id)).map((branch) => branch.id),
  }));
  return {
    name: company.name,
    logo: await findLogo(figures.db),
    brands,
    branches,
    utcOffset: figures.utcOffset,
  };
}
