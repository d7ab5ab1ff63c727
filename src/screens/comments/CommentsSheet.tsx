import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Comment } from '../../../contract/collaboration';
import type { FileView } from '../../../contract/model';
import { dateTimeText, dotted } from '../../lib/format';
import { useComments } from '../../state/collaboration';
import { browserOnly } from '../../ui/browser-only';
import { EmptyList } from '../../ui/EmptyList';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';
import { Unloaded } from '../sharing/parts';
import { Composer } from './Composer';

function CommentRow({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { authorName, body, mentionNames, createdAt } = comment;
  return (
    <View accessible style={styles.comment}>
      <View style={styles.byline}>
        <Text variant="name">{authorName}</Text>
        <Text variant="caption" tone="secondary">
          {dateTimeText(createdAt)}
        </Text>
      </View>
      <Text style={styles.body}>{body}</Text>
      {mentionNames.length > 0 && (
        <Text variant="caption" tone="accent">
          {t('comments.told', { names: dotted(...mentionNames) })}
        </Text>
      )}
    </View>
  );
}

/** A file's thread, newest first. */
export default function CommentsSheet({ file, onClose }: { file: FileView; onClose(): void }) {
  const { t } = useTranslation();
  const { comments, error, more, reload } = useComments(file.id);
  return (
    <Sheet
      tall
      title={t('actions.comments')}
      footer={<Composer fileId={file.id} onSent={reload} />}
      onClose={onClose}
    >
      <FlatList
        // With nothing in it to take the focus, a keyboard could not scroll it.
        {...browserOnly({ tabIndex: 0 })}
        data={comments}
        renderItem={({ item }) => <CommentRow comment={item} />}
        keyboardShouldPersistTaps="handled"
        onEndReached={more}
        ListFooterComponent={comments && error ? <Unloaded {...{ error, reload }} /> : null}
        ListEmptyComponent={
          comments ? (
            <EmptyList icon="chatbubble-outline" text={t('comments.none')} />
          ) : (
            <Unloaded {...{ error, reload }} />
          )
        }
      />
    </Sheet>
  );
}

const useStyles = makeStyles((palette) => ({
  comment: {
    gap: 4,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
  },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  body: browserOnly({ overflowWrap: 'anywhere' }),
}));
