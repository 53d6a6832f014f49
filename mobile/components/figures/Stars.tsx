import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../context/LocaleContext';
import { figuresText } from '../../i18n/figures';
import { Icon } from '../Icon';

const STARS = [1, 2, 3, 4, 5];

export function Stars({ count, size = 16 }: { count: number; size?: number }): ReactElement {
  const text = useText(figuresText);
  return (
    <View accessible role="img" aria-label={text.stars(count)} style={styles.stars}>
      {STARS.map((star) => (
        <Icon key={star} name={star <= count ? 'star' : 'star-outline'} size={size} ink="brandStrong" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
