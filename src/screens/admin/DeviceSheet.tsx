import { useTranslation } from 'react-i18next';
import type { ListedDevice } from '../../../contract/devices';
import { dateTimeText, dotted } from '../../lib/format';
import { i18n } from '../../lib/translation';
import { useAdministration } from '../../state/administration';
import { Facts } from '../../ui/Facts';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { FormDialog } from '../forms/FormDialog';
import { reasonText } from '../gate/Halted';
import { reportFields } from '../settings/DeviceCard';
import { Question } from './dialogs';
import { useLayers } from './layers';

export const modelOf = ({ model, platform }: ListedDevice) => model ?? platform;

export const complianceText = ({ compliance, reason }: ListedDevice) =>
  reason === null ? i18n.t(`admin.device.states.${compliance}`) : reasonText(reason);

function DeviceFacts({ device }: { device: ListedDevice }) {
  const { t } = useTranslation();
  const { compliance, reason, enrolment } = device;
  const when = (moment: string | null) => moment && dateTimeText(moment);
  return (
    <Facts
      facts={[
        [t('admin.user.email'), device.email],
        [t('admin.device.compliance'), t(`admin.device.states.${compliance}`)],
        [t('admin.device.reason'), reason && reasonText(reason)],
        [t('admin.device.lastReport'), when(device.lastReportAt) ?? t('sharing.expiries.never')],
        [
          t('admin.device.enrolment'),
          t(`admin.device.enrolments.${enrolment === 'removed' ? 'none' : enrolment}`),
        ],
        [t('admin.device.wipeRequested'), when(device.wipeRequestedAt)],
        [t('admin.device.wipeConfirmed'), when(device.wipeConfirmedAt)],
        ...reportFields.map((field): [string, string | null] => [
          t(`report.fields.${field}`),
          device[field],
        ]),
        [t('report.fields.rooted'), t(device.rooted ? 'report.yes' : 'report.no')],
      ]}
    />
  );
}

export function DeviceSheet({ device }: { device: ListedDevice }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { judgeDevice, enrolDevice, wipeDevice } = useAdministration();
  const { id, enrolment, flagReason, held } = device;
  const title = dotted(device.email, modelOf(device));
  const byHand = enrolment === 'administrator';
  const enrolLabel = t(byHand ? 'admin.device.unenrol' : 'admin.device.enrol');

  const flag = (
    <FormDialog
      danger
      title={title}
      message={t('admin.device.flagWarning')}
      confirmLabel={t('admin.device.flag')}
      initial={{ reason: '' }}
      inputs={[{ name: 'reason', label: t('admin.device.reason'), maxLength: 255 }]}
      save={({ reason }) => judgeDevice(id, { compliance: 'noncompliant', reason }).then(close)}
      onClose={close}
    />
  );
  const clear = (
    <Question
      harmless
      title={title}
      message={t('admin.device.clearEffect')}
      action={t('admin.device.clear')}
      act={() => judgeDevice(id, { compliance: 'compliant' })}
    />
  );
  const enrol = (
    <Question
      harmless={!byHand}
      title={title}
      action={enrolLabel}
      act={() => enrolDevice(id, !byHand)}
    />
  );
  const wipe = (
    <Question
      title={title}
      message={t('admin.device.wipeWarning')}
      action={t('admin.device.wipe')}
      act={() => wipeDevice(id)}
    />
  );

  return (
    <Sheet title={modelOf(device)} onClose={close}>
      <DeviceFacts device={device} />
      {device.platform !== 'script' && (byHand || enrolment === 'none') && (
        <SheetRow icon="ribbon-outline" label={enrolLabel} onPress={() => show(enrol)} />
      )}
      {(flagReason !== null || held) && (
        <SheetRow
          icon="checkmark-circle-outline"
          label={t('admin.device.clear')}
          onPress={() => show(clear)}
        />
      )}
      {flagReason === null && (
        <SheetRow icon="flag-outline" label={t('admin.device.flag')} onPress={() => show(flag)} />
      )}
      <SheetRow
        destructive
        icon="trash-outline"
        label={t('admin.device.wipe')}
        onPress={() => show(wipe)}
      />
    </Sheet>
  );
}
