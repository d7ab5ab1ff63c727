import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FileView } from '../../../contract/model';
import { screenGuard } from '../../platform/screen-guard';
import { useActions } from '../../state/workspace';
import { useBack } from '../../viewers/frame/use-back';
import { ViewerHeader } from '../../viewers/frame/ViewerHeader';
import { useGuard } from '../../viewers/policy/use-guard';
import { Watermark } from '../../viewers/policy/Watermark';

interface Props {
  file: FileView;
  status?: string;
  /** At the header's end. */
  action?: ReactNode;
  onSaveKey?(): void;
  onBack(): void;
  children: ReactNode;
}

/** The Viewer's header and its guards, around an editor. */
export function EditorFrame({ file, status, action, onSaveKey, onBack, children }: Props) {
  const view = useRef<View>(null);
  const allowed = useActions(file);
  const { top, left, right } = useSafeAreaInsets();
  // The guard reports Ctrl+S as a wish to take the file out, which here is a wish to save.
  const exits = { print: null, openIn: onSaveKey ?? null, busy: false };
  useGuard(view, allowed, exits, { fieldsHoldDocument: true });
  useBack(onBack);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        ref={view}
        testID="editor"
        style={[styles.fill, { paddingHorizontal: Math.max(left, right) }]}
      >
        <View style={styles.header}>
          <View style={styles.fill}>
            <ViewerHeader name={file.name} status={status} onBack={onBack} />
          </View>
          <View style={[styles.action, { paddingTop: top }]}>{action}</View>
        </View>
        <View style={styles.fill}>{children}</View>
        {!allowed.screenshot && !screenGuard.blocksScreenshots && <Watermark />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  action: { maxWidth: '50%', paddingEnd: 8 },
});
