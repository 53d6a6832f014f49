import { isReasonEnough, REASON_LENGTH, type InboxItem } from '@owner-dashboard/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useConnection } from '../../context/ConnectionContext';
import { useText } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonText } from '../../i18n/common';
import { inboxText } from '../../i18n/inbox';
import { useInbox } from './InboxContext';
import { itemPath } from './items';

interface HandleFormProps {
  item: InboxItem;
  /** False while the server is not answering. */
  reachable: boolean;
  onRetry: () => void;
}

export function HandleForm({ item, reachable, onRetry }: HandleFormProps): ReactElement {
  const text = useText(inboxText);
  const { retry } = useText(commonText);
  const { online, request } = useConnection();
  const { drafts, remember } = useInbox();
  const [reason, setReason] = useState(drafts.get(item.id) ?? '');
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const reasonMissing = item.isMoney && !isReasonEnough(reason);
  const reasonError = tried && reasonMissing ? text.reasonTooShort : null;
  useAnnouncement(failure ?? reasonError);
  const connected = online && reachable;

  function type(typed: string): void {
    drafts.set(item.id, typed);
    setReason(typed);
  }

  async function save(): Promise<void> {
    setTried(true);
    setFailure(null);
    if (reasonMissing) return;
    setSaving(true);
    const body = item.isMoney ? { reason: reason.trim() } : {};
    const result = await request<InboxItem>({ method: 'POST', path: `${itemPath(item.id)}/handle`, body });
    setSaving(false);
    if (result.ok) {
      drafts.delete(item.id);
      remember(result.data);
    } else {
      setFailure(result.problem.kind === 'refused' ? result.problem.reply.message : text.notSaved);
    }
  }

  return (
    <>
      {item.isMoney && (
        <Field
          multiline
          label={text.reason}
          placeholder={text.reasonHint}
          value={reason}
          onChangeText={type}
          maxLength={REASON_LENGTH.max}
          error={reasonError}
          style={styles.reason}
        />
      )}
      {!!failure && (
        <Text role="alert" ink="red">
          {failure}
        </Text>
      )}
      <Button label={text.markHandled} busy={saving} disabled={!connected} onPress={() => void save()} />
      {!connected && (
        <Text role="status" variant="strong" ink="secondary" align="center">
          {text.needsConnection}
        </Text>
      )}
      {online && !reachable && <Button kind="quiet" label={retry} onPress={onRetry} />}
    </>
  );
}

const styles = StyleSheet.create({ reason: { minHeight: 88, textAlignVertical: 'top' } });
