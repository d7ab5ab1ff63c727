import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeText } from '../../lib/translation';
import { useContainer } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { Dialog } from '../../ui/Dialog';
import { Problem } from '../../ui/Field';

/** Asks before a step that wipes the container, and warns of uploads that would be lost. */
export function useLeaving(what: 'account' | 'organisation') {
  const { t } = useTranslation();
  const container = useContainer();
  const [unsent, setUnsent] = useState<number | null>(null);
  const { busy, error, submit } = useSubmission();
  const label = t(what === 'account' ? 'signOut.action' : 'signIn.changeOrganisation');
  const leave = () => (what === 'account' ? container.signOut() : container.leaveOrganisation());
  const dialog = unsent !== null && (
    <Dialog
      title={t(what === 'account' ? 'signOut.question' : 'signIn.changeQuestion')}
      message={t('signOut.explanation')}
      confirm={{ label, kind: 'danger', busy, onPress: () => submit(leave) }}
      onClose={() => setUnsent(null)}
    >
      {unsent > 0 && <Problem text={t('signOut.unsent', { count: unsent })} />}
      {error && <Problem text={codeText(error)} />}
    </Dialog>
  );
  // Storage that cannot be read must not keep a user signed in.
  const ask = () => void container.countUnsentUploads().then(setUnsent, () => setUnsent(0));
  return { label, ask, dialog };
}
