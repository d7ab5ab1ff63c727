import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Saved } from '../../../contract/editing';
import { SatchelError } from '../../../contract/errors';
import type { OpenEdit } from '../../container/editing/types';
import { dotted } from '../../lib/format';
import { codeText } from '../../lib/translation';
import { useHasDraft } from '../../state/drafts';
import { useEditingSession, useEdits } from '../../state/editing';
import { usePosition } from '../../state/viewing/use-position';
import { useActions } from '../../state/workspace';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Field';
import { StatusPage } from '../../ui/StatusPage';
import { metrics } from '../../ui/theme';
import { showToast } from '../../ui/toasts';
import { FailurePage } from '../../viewers/frame/FailurePage';
import { Waiting } from '../../viewers/parts/Waiting';
import type { PanelProps } from '../viewing/tool';
import { AnnotationEditor } from './AnnotationEditor';
import { ConflictDialog } from './ConflictDialog';
import { EditorFrame } from './EditorFrame';
import { FieldsEditor } from './FieldsEditor';
import { LeaveDialog } from './LeaveDialog';
import { TextEditor } from './TextEditor';

/** Going back asks first if anything is unsaved. */
function useLeaving({ file, onClose }: PanelProps, unsaved: boolean, kept = true) {
  const [asking, setAsking] = useState(false);
  return {
    leave: () => (unsaved ? setAsking(true) : onClose()),
    question: asking && (
      <LeaveDialog fileId={file.id} kept={kept} onLeave={onClose} onStay={() => setAsking(false)} />
    ),
  };
}

function Session({ session, ...panel }: PanelProps & { session: OpenEdit }) {
  const { t } = useTranslation();
  const { file, onShow } = panel;
  const { document, baseVersion } = session;
  const { savedPosition } = usePosition(file.id);

  function onSaved({ fileId, name, version: number }: Saved, stillShown: boolean) {
    const isCopy = fileId !== file.id;
    showToast({ text: isCopy ? t('editing.savedAs', { name }) : t('editing.saved', { number }) });
    if (stillShown) onShow(fileId);
  }

  const { edits, changed, saving, problem, ...draft } = useEdits(session, onSaved);
  const { leave, question } = useLeaving(panel, changed, draft.kept);
  const editor = { edits, frozen: saving, mayCopy: useActions(file).copy, onChange: draft.change };
  const save = () => draft.save();

  return (
    <EditorFrame
      file={file}
      status={dotted(
        t('versions.number', { number: baseVersion }),
        document.kind === 'text' && document.encoding,
      )}
      action={
        document.kind !== 'copy' && (
          <Button label={t('common.save')} disabled={!changed} busy={saving} onPress={save} />
        )
      }
      onSaveKey={() => changed && save()}
      onBack={leave}
    >
      {problem && (
        <View style={styles.problem}>
          <Problem text={codeText(problem)} />
        </View>
      )}
      {document.kind === 'text' && <TextEditor text={document.text} {...editor} />}
      {document.kind === 'office' && <FieldsEditor sections={document.sections} {...editor} />}
      {document.kind === 'pdf' && (
        <AnnotationEditor
          {...editor}
          session={session}
          shapes={document.shapes}
          startPage={savedPosition ?? 1}
        />
      )}
      {document.kind === 'copy' && (
        <StatusPage
          icon="copy-outline"
          title={t('editing.copyTitle')}
          lines={[t('editing.copyExplanation', { name: document.name })]}
          actions={[{ label: t('folder.create'), busy: saving, onPress: save }]}
        />
      )}
      {draft.inConflict && (
        <ConflictDialog name={file.name} onChoose={draft.save} onClose={draft.leaveConflict} />
      )}
      {question}
    </EditorFrame>
  );
}

export function Editor(panel: PanelProps) {
  const { value: session, error, reload } = useEditingSession(panel.file.id);
  const { leave, question } = useLeaving(panel, useHasDraft(panel.file.id));
  if (session) return <Session {...panel} session={session} />;
  return (
    <EditorFrame file={panel.file} onBack={leave}>
      {error ? <FailurePage error={new SatchelError(error)} onRetry={reload} /> : <Waiting />}
      {question}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: metrics.gutter, paddingBottom: 8 },
});
