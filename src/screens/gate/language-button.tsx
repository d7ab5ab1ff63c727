import { useState } from 'react';
import type { ButtonProps } from '../../ui/Button';
import { LanguageSheet, useLanguageName } from '../settings/LanguageSheet';

/** Lets a user who cannot read the device's language get as far as Settings. */
export function useLanguageButton() {
  const [choosing, setChoosing] = useState(false);
  const button: ButtonProps = {
    label: useLanguageName(),
    kind: 'plain',
    icon: 'globe-outline',
    onPress: () => setChoosing(true),
  };
  return { button, sheet: choosing && <LanguageSheet onClose={() => setChoosing(false)} /> };
}
