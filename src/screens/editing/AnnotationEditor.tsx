import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editLimits, markLooks } from '../../../contract/edit-kinds';
import type { Mark } from '../../../contract/editing';
import type { OpenEdit } from '../../container/editing/types';
import { browserOnly } from '../../ui/browser-only';
import { Field } from '../../ui/Field';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { RoundButton } from '../../viewers/parts/RoundButton';
import { Toolbar } from '../viewing/Toolbar';
import type { EditorProps } from './editor-props';
import { PageStage } from './PageStage';

const tools = {
  move: 'hand-left-outline',
  note: 'chatbox-outline',
  highlight: 'color-fill-outline',
  pen: 'pencil-outline',
} satisfies Record<string, IconName>;
type Tool = keyof typeof tools;

interface Props extends EditorProps {
  session: OpenEdit;
  shapes: number[];
  startPage: number;
}

export function AnnotationEditor({ session, shapes, edits, frozen, onChange, startPage }: Props) {
  const { t } = useTranslation();
  const { marks } = edits;
  const [page, setPage] = useState(marks.at(-1)?.page ?? Math.min(startPage, shapes.length));
  const [tool, setTool] = useState<Tool>('move');
  const [zoomed, setZoomed] = useState(false);
  const [noteIndex, setNoteIndex] = useState(-1);
  const chosen = marks[noteIndex];
  const note = chosen?.kind === 'note' && chosen.page === page ? chosen : undefined;
  const setMarks = (next: Mark[]) => onChange({ ...edits, marks: next });

  function add(mark: Mark) {
    const isTapped = (other: Mark) =>
      mark.kind === 'note' &&
      other.kind === 'note' &&
      other.page === page &&
      Math.hypot(other.at[0] - mark.at[0], other.at[1] - mark.at[1]) < markLooks.note.side;
    const tapped = marks.findIndex(isTapped);
    if (tapped >= 0) return setNoteIndex(tapped);
    const written = marks.filter((each) => each.kind !== 'note' || each.text !== '');
    setMarks([...written, mark]);
    setNoteIndex(written.length);
  }

  function undo() {
    setPage(marks.at(-1)?.page ?? page);
    setMarks(marks.slice(0, -1));
  }

  return (
    <>
      <View style={styles.controls}>
        <RoundButton
          icon="chevron-back"
          label={t('annotation.previousPage')}
          disabled={page === 1}
          onPress={() => setPage(page - 1)}
        />
        <Text role="status" variant="label">
          {t('viewer.position', { current: page, total: shapes.length })}
        </Text>
        <RoundButton
          icon="chevron-forward"
          label={t('annotation.nextPage')}
          disabled={page === shapes.length}
          onPress={() => setPage(page + 1)}
          style={styles.beforeGap}
        />
        <RoundButton
          icon={zoomed ? 'remove' : 'add'}
          label={zoomed ? t('viewer.pdf.zoomOut') : t('viewer.pdf.zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
        <RoundButton
          icon="arrow-undo-outline"
          label={t('changes.undo')}
          disabled={frozen || marks.length === 0}
          onPress={undo}
        />
      </View>
      <PageStage
        session={session}
        page={page}
        shape={shapes[page - 1] ?? 1}
        zoom={zoomed ? 2 : 1}
        marks={marks.filter((mark) => mark.page === page)}
        chosen={note}
        tool={frozen || tool === 'move' ? null : tool}
        onMark={add}
      />
      {note && (
        <View style={styles.note}>
          <Field
            key={noteIndex}
            autoFocus
            multiline
            submitBehavior="newline"
            label={t('annotation.noteText')}
            maxLength={editLimits.noteLength}
            readOnly={frozen}
            value={note.text}
            onChangeText={(text) =>
              setMarks(marks.map((mark) => (mark === note ? { ...note, text } : mark)))
            }
            style={styles.noteText}
          />
        </View>
      )}
      <Toolbar label={t('viewer.tools')}>
        {(Object.keys(tools) as Tool[]).map((name) => (
          <IconButton
            key={name}
            shape="bare"
            size={22}
            icon={tools[name]}
            label={t(`annotation.tools.${name}`)}
            active={name === tool}
            accessibilityState={{ selected: name === tool }}
            {...browserOnly({ 'aria-pressed': name === tool })}
            onPress={() => {
              setTool(name);
              setNoteIndex(-1);
            }}
          />
        ))}
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingTop: 0 },
  beforeGap: { marginEnd: 'auto' },
  note: { paddingHorizontal: metrics.gutter, paddingTop: 8 },
  noteText: { maxHeight: 120, paddingTop: 12, paddingBottom: 12 },
});
