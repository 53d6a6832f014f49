import type { AssistantTurn } from '@owner-dashboard/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerCard } from '../../components/figures/AnswerCard';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { InLanguage, useLocale, useText } from '../../context/LocaleContext';
import { assistantText } from '../../i18n/assistant';
import { space, TOUCH_TARGET } from '../../theme';
import { useConversation } from './ConversationContext';
import { shownText, spokenText } from './answerText';
import type { ReadAloud } from './useReadAloud';

export function Answer({ turn, readAloud }: { turn: AssistantTurn; readAloud: ReadAloud }): ReactElement {
  const text = useText(assistantText);
  const { language } = useLocale();
  const { flag } = useConversation();
  const [report, setReport] = useState<'idle' | 'sending' | 'failed'>('idle');
  const reading = readAloud.reading?.id === turn.id ? readAloud.reading.state : null;
  const answeredIn = turn.lang ?? language;
  const speaking = reading === 'speaking';

  async function reportWrong(): Promise<void> {
    setReport('sending');
    setReport((await flag(turn.id)) ? 'idle' : 'failed');
  }

  return (
    <View testID="answer" style={styles.answer}>
      <InLanguage language={answeredIn} style={styles.answer}>
        <Text selectable>{shownText(turn)}</Text>
        {turn.cards.map((card, index) => (
          <AnswerCard key={index} tile={card} />
        ))}
      </InLanguage>
      <View style={styles.actions}>
        <IconButton
          name={speaking ? 'stop-circle' : 'volume-medium-outline'}
          size={22}
          ink={speaking ? 'brandStrong' : 'secondary'}
          label={speaking ? text.stopReading : text.readAloud}
          onPress={speaking ? readAloud.stop : () => readAloud.read(turn.id, spokenText(turn), answeredIn)}
        />
        {turn.flaggedWrong ? (
          <>
            <View style={styles.flagged}>
              <Icon name="thumbs-down" ink="brandStrong" />
            </View>
            <Text role="status" variant="caption" ink="secondary">
              {text.flagged}
            </Text>
          </>
        ) : (
          <IconButton
            name="thumbs-down-outline"
            ink="secondary"
            label={text.flag}
            disabled={report === 'sending'}
            onPress={() => void reportWrong()}
          />
        )}
      </View>
      {reading && !speaking && (
        <Text role="alert" ink="red">
          {text.readingProblem[reading]}
        </Text>
      )}
      {report === 'failed' && (
        <Text role="alert" ink="red">
          {text.flagFailed}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.sm },
  // The icons, not their touch targets, line up with the text above.
  actions: { flexDirection: 'row', alignItems: 'center', marginStart: -space.gap, marginVertical: -space.sm },
  flagged: { width: TOUCH_TARGET, alignItems: 'center' },
});
