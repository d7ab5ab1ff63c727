import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileView } from '../../../contract/model';
import { maxTagLength, maxTags, withTypedTags } from '../../lib/tags';
import { codeText } from '../../lib/translation';
import { useSubmission } from '../../state/loading';
import { useWorkspace } from '../../state/workspace';
import { Chip, chipRow } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';

export function TagsDialog({ file, onClose }: { file: FileView; onClose(): void }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [tags, setTags] = useState(file.tags);
  const [typed, setTyped] = useState('');
  const { busy, error, submit } = useSubmission();
  const all = withTypedTags(tags, typed);

  function add() {
    if (!all) return;
    setTags(all);
    setTyped('');
  }

  const save = () =>
    all && submit(() => workspace.updateFile(file.id, { tags: all }).then(onClose));

  return (
    <Dialog
      title={t('actions.tags')}
      confirm={{ label: t('common.save'), busy, onPress: save }}
      onClose={onClose}
    >
      <Field
        label={t('tags.add')}
        hint={t('tags.hint')}
        autoFocus
        value={typed}
        error={all ? error && codeText(error) : t('tags.limit', { maxTags, maxTagLength })}
        onChangeText={setTyped}
        onSubmitEditing={typed === '' ? save : add}
      />
      <View style={chipRow}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon="close"
            aria-label={t('tags.remove', { tag })}
            onPress={() => setTags(tags.filter((other) => other !== tag))}
          />
        ))}
      </View>
    </Dialog>
  );
}
