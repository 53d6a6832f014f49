import { QUESTION_MAX_LENGTH } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLocale, useText } from '../../context/LocaleContext';
import { assistantText } from '../../i18n/assistant';
import { fonts, palette, radius, space, TOUCH_TARGET } from '../../theme';
import { useConversation } from './ConversationContext';
import { useDictation } from './useDictation';

interface ComposerProps {
  onAsk: (question: string) => void;
  /** Called as the microphone opens, so that it does not hear an answer being read. */
  onListen: () => void;
}

export function Composer({ onAsk, onListen }: ComposerProps): ReactElement {
  const text = useText(assistantText);
  const { direction } = useLocale();
  const { draft, setDraft, pending } = useConversation();
  const dictation = useDictation((words) => onAsk(words.slice(0, QUESTION_MAX_LENGTH)));
  const listening = dictation.heard !== null;
  const waiting = pending?.stage === 'asking';
  const ready = !waiting && !listening && draft.trim() !== '';

  function send(): void {
    if (!ready) return;
    onAsk(draft.trim());
    setDraft('');
  }

  function listen(): void {
    onListen();
    dictation.start();
  }

  return (
    <View style={styles.composer}>
      {listening && <Text ink="brandStrong">{dictation.heard || text.listening}</Text>}
      {dictation.problem && (
        <Text role="alert" ink="red">
          {text.listeningProblem[dictation.problem]}
        </Text>
      )}
      <View style={styles.controls}>
        <TextInput
          aria-label={text.question}
          placeholder={text.placeholder}
          placeholderTextColor={palette.secondary}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          enterKeyHint="send"
          maxLength={QUESTION_MAX_LENGTH}
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
          ]}
        />
        {dictation.available && (
          <Tappable
            aria-label={text.holdToTalk}
            disabled={waiting}
            onPressIn={listen}
            onPressOut={dictation.finish}
            style={[styles.round, !listening && styles.resting]}
          >
            <Icon name="mic-outline" size={22} ink={listening ? 'onSolid' : 'brandInk'} />
          </Tappable>
        )}
        <Tappable aria-label={text.send} disabled={!ready} onPress={send} style={styles.round}>
          <Icon name="arrow-up" size={22} ink="onSolid" />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.round,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.brandStrong,
  },
  resting: { backgroundColor: palette.brandTint },
});
