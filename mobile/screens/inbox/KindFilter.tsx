import { INBOX_KINDS, type InboxKind } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { inboxText } from '../../i18n/inbox';
import { palette, radius, space } from '../../theme';

interface KindFilterProps {
  /** None stands for all. */
  kind: InboxKind | undefined;
  onChange: (kind: InboxKind | undefined) => void;
}

export function KindFilter({ kind, onChange }: KindFilterProps): ReactElement {
  const { filters } = useText(inboxText);
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...INBOX_KINDS].map((each) => (
        <Tappable
          key={each ?? 'all'}
          role="tab"
          aria-selected={each === kind}
          onPress={() => onChange(each)}
          style={[styles.chip, each === kind && styles.chosen]}
        >
          <Text variant="strong" align="center" ink={each === kind ? 'onSolid' : 'text'}>
            {filters[each ?? 'all']}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brandStrong, backgroundColor: palette.brandStrong },
});
