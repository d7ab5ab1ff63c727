import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { Colleague } from '../../../contract/collaboration';
import { commentLength, maxCommentLength } from '../../../contract/comment-rule';
import { mentionBeingTyped, stillMentioned, withMention } from '../../lib/mentions';
import { codeText } from '../../lib/translation';
import { useCollaboration, useColleagues } from '../../state/collaboration';
import { commentSent, commentTyped, selectDrafts } from '../../state/drafts-slice';
import { useSubmission } from '../../state/loading';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';

function Suggestions({ typed, onChoose }: { typed: string; onChoose(who: Colleague): void }) {
  const { t } = useTranslation();
  const found = useColleagues(typed, 'users').value?.colleagues ?? [];
  const labelOf = ({ id, name, email }: Colleague) =>
    found.some((other) => other.name === name && other.id !== id) ? `${name} (${email})` : name;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.row}>
      {found.map((each) => (
        <Chip
          key={each.id}
          label={labelOf(each)}
          aria-label={t('comments.mentionNamed', { name: labelOf(each) })}
          onPress={() => onChoose(each)}
        />
      ))}
    </ScrollView>
  );
}

export function Composer({ fileId, onSent }: { fileId: string; onSent(): void }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { comment, newId } = useCollaboration();
  const { id = '', body = '', mentioned = [] } = useSelector(selectDrafts)[fileId] ?? {};
  const field = useRef<TextInput>(null);
  const { busy, error, submit } = useSubmission();
  const length = commentLength(body);
  const tooLong = length > maxCommentLength;
  const typed = mentionBeingTyped(body, mentioned);

  function change(text: string, added: Colleague[] = []) {
    const draft = {
      id: newId(),
      body: text,
      mentioned: stillMentioned(text, [...mentioned, ...added]),
    };
    dispatch(commentTyped({ fileId, draft }));
    field.current?.focus();
  }

  async function send() {
    await comment(fileId, { id, body, mentions: mentioned.map((each) => each.id) });
    dispatch(commentSent({ fileId, id }));
    onSent();
  }

  return (
    <>
      {typed !== null && (
        <Suggestions typed={typed} onChoose={(who) => change(withMention(body, who.name), [who])} />
      )}
      <Field
        ref={field}
        label={t('comments.add')}
        multiline
        submitBehavior="newline"
        autoCapitalize="sentences"
        value={body}
        error={
          tooLong
            ? t('comments.tooLong', { max: maxCommentLength, length })
            : error && codeText(error)
        }
        onChangeText={(text) => change(text)}
        style={styles.input}
      />
      <View style={styles.row}>
        <IconButton
          icon="at"
          label={t('comments.mention')}
          onPress={() => change(/(^|\s)$/.test(body) ? `${body}@` : `${body} @`)}
        />
        <Button
          label={t('comments.send')}
          busy={busy}
          disabled={length === 0 || tooLong}
          onPress={() => submit(send)}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: { height: 72, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
  send: { flex: 1 },
});
