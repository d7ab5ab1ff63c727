import { useTranslation } from 'react-i18next';
import { policyRanges } from '../../../contract/admin-rules';
import type { Policy } from '../../../contract/model';
import { numberText } from '../../lib/format';
import { useAdministration } from '../../state/administration';
import { usePolicy, useWorkspace } from '../../state/workspace';
import { whileBusy } from '../../ui/busy';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { SettingRow } from '../../ui/SettingRow';
import { showFailure } from '../../ui/toasts';
import { FormDialog } from '../forms/FormDialog';
import { Question } from './dialogs';
import { useLayers } from './layers';
import { SectionPage } from './SectionPage';

type Amount = keyof typeof policyRanges;
type Switch = Exclude<keyof Policy, Amount | 'id'>;

/** The screen shows the policy that the device holds, so a change ends with a sync. */
function usePolicyChange() {
  const workspace = useWorkspace();
  const { changePolicy } = useAdministration();
  return (patch: Partial<Policy>) => changePolicy(patch).then(workspace.sync);
}

interface SwitchProps {
  field: Switch;
  icon: IconName;
  hint?: string;
  /** What turning it off destroys. */
  warning?: string;
}

function SwitchRow({ field, icon, hint, warning }: SwitchProps) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const change = usePolicyChange();
  const on = usePolicy()[field];
  const label = t(`admin.policy.${field}`);
  const flip = () => change({ [field]: !on });
  const onPress = () =>
    on && warning
      ? show(<Question title={label} message={warning} action={t('admin.turnOff')} act={flip} />)
      : whileBusy(flip()).catch(showFailure);
  return <SettingRow {...{ icon, label, hint, on, onPress }} />;
}

/** Also takes the digits of Arabic and full-width keyboards. */
function amountOf(typed: string): number {
  const digits = typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - 0x660));
  return /^\s*\d+\s*$/.test(digits) ? Number(digits) : NaN;
}

function AmountRow({ field, icon }: { field: Amount; icon: IconName }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const change = usePolicyChange();
  const amount = usePolicy()[field];
  const label = t(`admin.policy.${field}`);
  const { min, max } = policyRanges[field];
  const range = t('admin.range', { min, max });
  const fits = (typed: string) => amountOf(typed) >= min && amountOf(typed) <= max;
  const form = (
    <FormDialog
      title={t('admin.sections.policy')}
      initial={{ typed: String(amount) }}
      inputs={[
        {
          name: 'typed',
          kind: 'number',
          label,
          hint: range,
          check: ({ typed }) => !fits(typed) && range,
        },
      ]}
      save={({ typed }) => change({ [field]: amountOf(typed) }).then(close)}
      onClose={close}
    />
  );
  return (
    <SettingRow
      chevron
      {...{ icon, label }}
      value={numberText(amount)}
      onPress={() => show(form)}
    />
  );
}

export function PolicySection() {
  const { t } = useTranslation();
  return (
    <SectionPage title={t('admin.sections.policy')}>
      <Card label={t('admin.lossPrevention')}>
        <SwitchRow field="allowOpenIn" icon="open-outline" />
        <SwitchRow field="allowPrint" icon="print-outline" hint={t('admin.printHint')} />
        <SwitchRow field="allowCopy" icon="copy-outline" />
        <SwitchRow field="allowScreenshot" icon="scan-outline" hint={t('admin.screenshotHint')} />
        <SwitchRow
          field="allowExternalLinks"
          icon="globe-outline"
          warning={t('admin.linksWarning')}
        />
      </Card>
      <Card label={t('settings.storage')}>
        <SwitchRow
          field="allowOffline"
          icon="arrow-down-circle-outline"
          warning={t('admin.offlineWarning')}
        />
        <AmountRow field="offlineMaxDays" icon="time-outline" />
        <AmountRow field="maxUploadMb" icon="cloud-upload-outline" />
      </Card>
      <Card label={t('settings.security')}>
        <SwitchRow field="passcodeRequired" icon="key-outline" />
        <AmountRow field="wipeAfterFailedUnlocks" icon="trash-outline" />
      </Card>
    </SectionPage>
  );
}
