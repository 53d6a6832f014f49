import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Scroller } from '../../components/Page';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { assistantText } from '../../i18n/assistant';
import { commonText } from '../../i18n/common';
import { cardSurface, palette, radius, space } from '../../theme';
import { Answer } from './Answer';
import { useConversation } from './ConversationContext';
import { Thinking } from './Thinking';
import type { ReadAloud } from './useReadAloud';

export function Starters({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const text = useText(assistantText);
  return (
    <Scroller>
      <View style={styles.welcome}>
        <Logo size={56} />
        <Text variant="figure" align="center">
          {text.welcome}
        </Text>
        <Text ink="secondary" align="center">
          {text.welcomeHint}
        </Text>
      </View>
      {text.starters.map((starter) => (
        <Tappable key={starter} onPress={() => onAsk(starter)} style={styles.starter}>
          <Text variant="strong">{starter}</Text>
        </Tappable>
      ))}
    </Scroller>
  );
}

export function Messages({ readAloud }: { readAloud: ReadAloud }): ReactElement {
  const text = useText(assistantText);
  const common = useText(commonText);
  const { turns, pending, retry } = useConversation();
  const failure = pending?.stage === 'failed' ? (pending.refusal ?? text.notAnswered) : null;
  useAnnouncement(pending ? failure : (turns.at(-1)?.text ?? null));
  const scroller = useRef<ScrollView>(null);
  const exchanges = turns.flatMap((turn, index) =>
    turn.role === 'user' ? { question: turn.text, answer: turns[index + 1] } : [],
  );

  // The latest question goes to the top, so that a long answer is read from its start.
  const scrollHere = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated: false });

  return (
    <ScrollView
      ref={scroller}
      role="log"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    >
      {exchanges.map(({ question, answer }, index) => (
        <View
          key={index}
          onLayout={!pending && index === exchanges.length - 1 ? scrollHere : undefined}
          style={styles.exchange}
        >
          <Question text={question} />
          {answer && <Answer turn={answer} readAloud={readAloud} />}
        </View>
      ))}
      {pending && (
        <View onLayout={scrollHere} style={styles.exchange}>
          <Question text={pending.question.text} />
          {failure ? (
            <>
              <Text role="alert" ink="red">
                {failure}
              </Text>
              <Button kind="secondary" label={common.retry} onPress={retry} />
            </>
          ) : (
            <Thinking />
          )}
        </View>
      )}
    </ScrollView>
  );
}

export function Question({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.question}>
      <Text ink="onSolid" align="asWritten">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
  starter: { ...cardSurface, padding: space.md },
  messages: { gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  exchange: { gap: space.gap },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.brandStrong,
  },
});
