import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';

interface Props {
  pages: number;
  onGo(page: number): void;
  onClose(): void;
}

/** Arabic and Japanese keyboards type digits of their own. */
const numberOf = (typed: string) =>
  Number(typed.normalize('NFKC').replace(/[٠-٩۰-۹]/g, (digit) => `${digit.charCodeAt(0) % 16}`));

export function PageDialog({ pages, onGo, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  function go() {
    const page = numberOf(typed);
    if (!Number.isInteger(page) || page < 1 || page > pages) return setRefused(true);
    onClose();
    onGo(page);
  }
  const range = t('viewer.pdf.pageRange', { pages });
  return (
    <Dialog
      title={t('viewer.pdf.goToPage')}
      confirm={{ label: t('viewer.pdf.go'), onPress: go }}
      onClose={onClose}
    >
      <Field
        autoFocus
        label={t('viewer.pdf.page')}
        hint={range}
        error={refused ? range : null}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Dialog>
  );
}
