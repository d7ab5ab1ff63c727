import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActivityEvent } from '../../../contract/collaboration';
import { dateTimeText } from '../../lib/format';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { useGo, usePlace } from '../routes';

const icons: Record<ActivityEvent['kind'], IconName> = {
  upload: 'cloud-upload-outline',
  newVersion: 'layers-outline',
  share: 'people-outline',
  comment: 'chatbubble-outline',
  rename: 'pencil-outline',
  move: 'folder-open-outline',
  delete: 'trash-outline',
  restore: 'arrow-undo-outline',
};

export const markerSize = 36;

export function EventMarker({ event: { kind, mentionsMe } }: { event: ActivityEvent }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, mentionsMe && styles.mention]}>
      <Icon
        name={mentionsMe ? 'at' : icons[kind]}
        size={18}
        tone={mentionsMe ? 'onAccent' : 'accent'}
      />
    </View>
  );
}

export function EventRow({ event }: { event: ActivityEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { viewedId } = usePlace();
  const { fileId, folderId, kind, mentionsMe, actorName, summary, createdAt } = event;
  const name = summary || t('activity.hiddenFile');
  const deed = t(`activity.kinds.${mentionsMe ? 'mention' : kind}`, { name: actorName });
  const when = dateTimeText(createdAt);
  const open = fileId ? () => go.toFile(fileId) : folderId && (() => go.toFolder(folderId));
  const lines = (
    <>
      <Text
        variant="name"
        tone={open ? 'text' : 'secondary'}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {name}
      </Text>
      <Text variant="caption">{deed}</Text>
      <Text variant="caption" tone="secondary">
        {when}
      </Text>
    </>
  );
  if (!open) {
    return (
      <View accessible style={styles.row}>
        {lines}
      </View>
    );
  }
  return (
    <Touch
      aria-label={`${name}, ${deed}, ${when}`}
      onPress={open}
      style={[styles.row, fileId === viewedId && styles.viewed]}
    >
      {lines}
    </Touch>
  );
}

const useStyles = makeStyles((palette) => ({
  marker: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: markerSize,
    height: markerSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: markerSize / 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  mention: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  row: {
    flex: 1,
    gap: 1,
    marginStart: 4,
    marginTop: -10,
    marginBottom: 14,
    padding: 8,
    borderRadius: 12,
    outlineOffset: -2,
  },
  viewed: { backgroundColor: palette.accentTint },
}));
