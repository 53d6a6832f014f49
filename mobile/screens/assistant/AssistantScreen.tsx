import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Screen, Scroller } from '../../components/Page';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFigures } from '../../context/FiguresContext';
import { useText } from '../../context/LocaleContext';
import { assistantText } from '../../i18n/assistant';
import { commonText } from '../../i18n/common';
import type { ScreenProps } from '../../navigators/routes';
import { space } from '../../theme';
import { InlineSignIn, useInlineSignIn } from '../connect/InlineSignIn';
import { Composer } from './Composer';
import { useConversation } from './ConversationContext';
import { Messages, Question, Starters } from './Messages';
import { useReadAloud } from './useReadAloud';

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>): ReactElement {
  const text = useText(assistantText);
  const common = useText(commonText);
  const { scope, period } = useFigures();
  const { turns, pending, ask } = useConversation();
  const { needed } = useInlineSignIn();
  const readAloud = useReadAloud();

  function askNow(question: string): void {
    readAloud.stop();
    ask({ text: question, scope, period });
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="figure" style={styles.title}>
          {text.title}
        </Text>
        <Tappable aria-label={common.close} onPress={() => navigation.goBack()} style={styles.close}>
          <Icon name="close" size={24} />
        </Tappable>
      </View>
      {needed ? (
        // Earlier answers hold figures, so they stay hidden until the owner has signed in again.
        <Scroller>
          {pending && <Question text={pending.question.text} />}
          <InlineSignIn />
        </Scroller>
      ) : (
        <>
          {pending || turns.length > 0 ? <Messages readAloud={readAloud} /> : <Starters onAsk={askNow} />}
          <Composer onAsk={askNow} onListen={readAloud.stop} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  close: { alignItems: 'center', justifyContent: 'center' },
});
