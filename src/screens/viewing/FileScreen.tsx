import { Suspense, useCallback, useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileView } from '../../../contract/model';
import { useRevision } from '../../state/container';
import { useHasDraft } from '../../state/drafts';
import { useLoaded } from '../../state/loading';
import { useActions, useWorkspace } from '../../state/workspace';
import { IconButton } from '../../ui/IconButton';
import { ViewerNotice } from '../../viewers/frame/ViewerNotice';
import { ViewerPane } from '../../viewers/ViewerPane';
import { editTool, fileTools } from './file-tools';
import type { FileTool, PanelProps } from './tool';
import { Toolbar } from './Toolbar';

type Props = Pick<
  ComponentProps<typeof ViewerPane>,
  'fileId' | 'siblings' | 'onShowFile' | 'onClose'
>;

interface ToolsProps {
  file: FileView;
  earlier: boolean;
  onChoose(tool: FileTool): void;
}

function DraftNotice({ fileId, onPress }: { fileId: string; onPress(): void }) {
  const { t } = useTranslation();
  if (!useHasDraft(fileId)) return null;
  return (
    <ViewerNotice text={t('editing.unsaved')} action={t('setup.continue')} onPress={onPress} />
  );
}

function Tools({ file, earlier, onChoose }: ToolsProps) {
  const { t } = useTranslation();
  const allowed = useActions(file);
  const offered = fileTools.filter(
    (tool) => tool.offered(file, allowed) && !(earlier && tool.fills),
  );
  return (
    <>
      <DraftNotice fileId={file.id} onPress={() => onChoose(editTool)} />
      <Toolbar label={t('viewer.tools')}>
        {offered.map((tool) => (
          <IconButton
            key={tool.label}
            shape="bare"
            size={22}
            icon={tool.icon}
            label={t(tool.label)}
            onPress={() => onChoose(tool)}
          />
        ))}
      </Toolbar>
    </>
  );
}

function OpenPanel({ tool, file: chosenOn, ...panel }: PanelProps & { tool: FileTool }) {
  const workspace = useWorkspace();
  const { value: file = chosenOn, error } = useLoaded(
    useCallback(() => workspace.file(chosenOn.id), [workspace, chosenOn]),
    useRevision('index', 'overview'),
  );
  const gone = !useActions(file).view || error === 'not_found';
  const { onClose } = panel;
  useEffect(() => void (gone && onClose()), [gone, onClose]);
  return <Suspense>{!gone && <tool.Panel file={file} {...panel} />}</Suspense>;
}

function OneFile(props: Props) {
  const [open, setOpen] = useState<{ tool: FileTool; file: FileView } | null>(null);
  const [shown, setShown] = useState<{ versionId?: string; count: number }>({ count: 0 });
  const close = useCallback(() => setOpen(null), []);

  function show(fileId: string, versionId?: string) {
    if (fileId !== props.fileId) return props.onShowFile(fileId);
    close();
    setShown({ versionId, count: shown.count + 1 });
  }

  return (
    <>
      {!open?.tool.fills && (
        <ViewerPane
          {...props}
          key={shown.count}
          versionId={shown.versionId}
          onShowCurrent={() => show(props.fileId)}
          tools={(file) => (
            <Tools
              file={file}
              earlier={shown.versionId !== undefined}
              onChoose={(tool) => setOpen({ tool, file })}
            />
          )}
        />
      )}
      {open && <OpenPanel {...open} onClose={close} onShow={show} />}
    </>
  );
}

/** The Viewer with its toolbar, and whatever that has opened. */
export function FileScreen(props: Props) {
  return <OneFile key={props.fileId} {...props} />;
}
