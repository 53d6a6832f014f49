import { PERIODS } from '@owner-dashboard/shared';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { abridge } from '../../components/abridge';
import { Choice } from '../../components/Choice';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useConnection } from '../../context/ConnectionContext';
import { useFigures } from '../../context/FiguresContext';
import { useText } from '../../context/LocaleContext';
import { homeText } from '../../i18n/home';
import { palette, radius, space } from '../../theme';
import { ScopeChoices } from './ScopeChoices';

interface PickerChipProps {
  icon: IconName;
  title: string;
  choice: string;
  onPress: () => void;
}

const PickerChip = memo(function PickerChip({ icon, title, choice, onPress }: PickerChipProps) {
  const text = useText(homeText);
  return (
    <Tappable aria-label={text.chosen(title, abridge(choice, 'line'))} onPress={onPress} style={styles.chip}>
      <Icon name={icon} size={16} ink="brandStrong" />
      <Text style={styles.choice}>{abridge(choice, 'headline')}</Text>
      <Icon name="chevron-down" size={14} ink="secondary" />
    </Tappable>
  );
});

interface FiltersProps {
  scopeLabel: string;
  periodLabel: string;
}

/** The scope and period chips, and the sheet behind each. */
export const Filters = memo(function Filters({ scopeLabel, periodLabel }: FiltersProps) {
  const { refreshCompany } = useConnection();
  const { scope, period, choosePeriod, chooseScope } = useFigures();
  const text = useText(homeText);
  const [open, setOpen] = useState<'scope' | 'period' | null>(null);
  const close = (): void => setOpen(null);
  const openScopes = useCallback(() => {
    refreshCompany();
    setOpen('scope');
  }, [refreshCompany]);

  return (
    <View>
      <View style={styles.chips}>
        <PickerChip
          icon="business-outline"
          title={text.scopeTitle}
          choice={scopeLabel}
          onPress={openScopes}
        />
        <PickerChip
          icon="calendar-outline"
          title={text.periodTitle}
          choice={periodLabel}
          onPress={() => setOpen('period')}
        />
      </View>
      <Sheet visible={open === 'scope'} title={text.scopeTitle} onClose={close}>
        <ScopeChoices
          current={scope}
          onChoose={(chosen) => {
            chooseScope(chosen);
            close();
          }}
        />
      </Sheet>
      <Sheet visible={open === 'period'} title={text.periodTitle} onClose={close}>
        <View role="radiogroup" aria-label={text.periodTitle}>
          {PERIODS.map((each) => (
            <Choice
              key={each}
              label={text.periods[each]}
              hint={text.comparedWith[each]}
              chosen={each === period}
              onPress={() => {
                choosePeriod(each);
                close();
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  choice: { flexShrink: 1 },
});
