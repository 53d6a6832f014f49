import type { OfficeDirectory } from '@owner-dashboard/shared';
import type { Choices } from '../components/form/inputs';
import { useResource } from './server';

/** The branches by id, after the empty id that stands for the whole company. Empty until they have loaded. */
export function useBranchChoices(): Choices {
  const { data } = useResource<OfficeDirectory>('/branches');
  if (!data) return [];
  const brandOf = (id: string): string | undefined => data.brands.find((brand) => brand.id === id)?.name;
  return [
    ['', 'Whole company'],
    ...data.branches.map(({ id, name, brandId }) => {
      return [id, data.brands.length > 1 ? `${name} (${brandOf(brandId)})` : name] as const;
    }),
  ];
}
