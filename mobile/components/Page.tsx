import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useText } from '../context/LocaleContext';
import { commonText } from '../i18n/common';
import { palette, space } from '../theme';
import { abridge } from './abridge';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The ground of every screen: clear of the status bar, the home bar and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content, with the gutter and the gap between cards. */
export function Scroller({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** A screen on the stack: a title beside the Back control, then its content. */
export function Page({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const text = useText(commonText);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton name="chevron-back" size={24} label={text.back} onPress={() => navigation.goBack()} />
        <View style={styles.title}>
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" ink="secondary">
              {abridge(subtitle, 'headline')}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl, gap: space.gap },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.sm,
    paddingEnd: space.gutter,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
