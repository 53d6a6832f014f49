import type { ReactElement } from 'react';
import { ClosableHeader } from '../../components/ClosableHeader';
import { Screen, Scroller } from '../../components/Page';
import { useFigures } from '../../context/FiguresContext';
import { useText } from '../../context/LocaleContext';
import { assistantText } from '../../i18n/assistant';
import type { ScreenProps } from '../../navigators/routes';
import { InlineSignIn, useInlineSignIn } from '../connect/InlineSignIn';
import { Composer } from './Composer';
import { useConversation } from './ConversationContext';
import { Messages, Question, Starters } from './Messages';
import { useReadAloud } from './useReadAloud';

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>): ReactElement {
  const text = useText(assistantText);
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
      <ClosableHeader title={text.title} onClose={() => navigation.goBack()} />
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
