import { scopeKey, type Branch, type Scope, type ScopeKey } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Choice } from '../../components/Choice';
import { useConnection } from '../../context/ConnectionContext';
import { useText } from '../../context/LocaleContext';
import { homeText } from '../../i18n/home';

interface ScopeChoicesProps {
  current: ScopeKey;
  onChoose: (scope: Scope | null) => void;
}

/** The whole company, then each brand with its branches under it. */
export function ScopeChoices({ current, onChoose }: ScopeChoicesProps): ReactElement {
  const { company } = useConnection();
  const text = useText(homeText);
  const { brands = [], branches = [] } = company ?? {};

  const option = (scope: Scope): { label: string; chosen: boolean; onPress: () => void } => ({
    label: scope.label,
    chosen: scopeKey(scope) === current,
    onPress: () => onChoose(scope),
  });
  const stateOf = ({ closed, needsLook, sellingToday }: Branch): string | undefined => {
    if (closed) return text.closed;
    if (needsLook) return text.needsLook;
    return sellingToday ? undefined : text.notSelling;
  };

  return (
    <View role="radiogroup" aria-label={text.scopeTitle}>
      <Choice label={text.allBranches} chosen={current === 'all'} onPress={() => onChoose(null)} />
      {brands
        .filter((brand) => brand.branchIds.length > 0)
        .map((brand) => (
          <View key={brand.id}>
            <Choice {...option({ kind: 'brand', id: brand.id, label: brand.name })} />
            {branches
              .filter((branch) => branch.brandId === brand.id)
              .map((branch) => (
                <Choice
                  key={branch.id}
                  {...option({ kind: 'branch', id: branch.id, label: branch.name })}
                  hint={stateOf(branch)}
                  alert={branch.needsLook}
                  nested
                />
              ))}
          </View>
        ))}
    </View>
  );
}
