import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { codeText } from '../../lib/translation';
import { copyToClipboard } from '../../platform/clipboard';
import { useSubmission } from '../../state/loading';
import { browserOnly } from '../../ui/browser-only';
import { Dialog } from '../../ui/Dialog';
import { Problem } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { FormDialog } from '../forms/FormDialog';
import { useLayers } from './layers';

export const nameCodes = [
  'name_empty',
  'name_too_long',
  'name_forbidden_character',
  'name_reserved',
  'already_exists',
] as const;

interface QuestionProps<Result> {
  /** What is acted on. */
  title: string;
  message?: string;
  action: string;
  harmless?: boolean;
  act(): Promise<Result>;
  /** What to show next. */
  followUp?(result: Result): ReactElement;
}

/** Asks before an action, and shows its failure. */
export function Question<Result>(props: QuestionProps<Result>) {
  const { title, message, action, harmless, act, followUp } = props;
  const { show, close } = useLayers();
  return (
    <FormDialog
      {...{ title, message }}
      confirmLabel={action}
      danger={!harmless}
      initial={{}}
      inputs={[]}
      save={() => act().then((result) => (followUp ? show(followUp(result)) : close()))}
      onClose={close}
    />
  );
}

/** The backend's own words on why an outside server failed. They are English, and name the detail. */
export function Cause({ text }: { text: string }) {
  return (
    <Text selectable variant="caption" tone="secondary">
      {text}
    </Text>
  );
}

/** Selectable text, since phones do not let a read-only field be selected. */
export function CopyableField({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Text selectable testID={label} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

interface SecretProps {
  title: string;
  label: string;
  secret: string;
  /** How to use it. */
  children?: ReactNode;
}

/** A secret that the backend will never give again. */
export function SecretDialog({ title, label, secret, children }: SecretProps) {
  const { t } = useTranslation();
  const { close } = useLayers();
  const [copied, setCopied] = useState(false);
  const { error, submit } = useSubmission();
  return (
    <Dialog
      title={title}
      message={t('admin.secretOnce')}
      cancelLabel={t('common.done')}
      confirm={{
        label: copied ? t('viewer.copied') : t('admin.copy'),
        icon: copied ? 'checkmark' : 'copy-outline',
        onPress: () => submit(() => copyToClipboard(secret).then(setCopied)),
      }}
      onClose={close}
    >
      <CopyableField label={label} value={secret} />
      {children}
      {error && <Problem text={codeText(error)} />}
    </Dialog>
  );
}

const useStyles = makeStyles((palette) => ({
  field: { gap: 6 },
  value: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 12,
    backgroundColor: palette.track,
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    writingDirection: 'ltr',
    ...browserOnly({ textAlign: 'left' }),
  },
}));
