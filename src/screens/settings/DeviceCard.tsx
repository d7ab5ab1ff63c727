import { lazy, Suspense, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writeSetupCode } from '../../lib/setup-code';
import { codeText } from '../../lib/translation';
import { useContainer, useStatus } from '../../state/container';
import { useLoaded } from '../../state/loading';
import { Card } from '../../ui/Card';
import { EmptyList, Loading } from '../../ui/EmptyList';
import { Facts } from '../../ui/Facts';
import { SettingRow } from '../../ui/SettingRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { useOpenSheet } from './sheets';

const SetupQr = lazy(() => import('./SetupQr'));

export const reportFields = [
  'platform',
  'model',
  'osVersion',
  'deviceUid',
  'serial',
  'imei',
  'simId',
  'phoneNumber',
  'macAddress',
  'ssid',
] as const;

export function DeviceCard() {
  const { t } = useTranslation();
  const sheet = useOpenSheet<'report' | 'phone'>();
  return (
    <Card label={t('settings.devices')}>
      <SettingRow
        chevron
        icon="shield-checkmark-outline"
        label={t('report.title')}
        onPress={sheet.opener('report')}
      />
      <SettingRow
        chevron
        icon="qr-code-outline"
        label={t('phoneSetup.title')}
        onPress={sheet.opener('phone')}
      />
      {sheet.name === 'report' && <ReportSheet onClose={sheet.close} />}
      {sheet.name === 'phone' && <PhoneSetupSheet onClose={sheet.close} />}
    </Card>
  );
}

function ReportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const container = useContainer();
  const { value: report, error } = useLoaded(
    useCallback(() => container.deviceReport(), [container]),
  );
  return (
    <Sheet title={t('report.title')} onClose={onClose}>
      <Text tone="secondary" style={styles.explanation}>
        {t('report.explanation')}
      </Text>
      {error && <EmptyList icon="alert-circle-outline" text={codeText(error)} />}
      {!report && !error && <Loading />}
      {report && (
        <Facts
          facts={[
            ...reportFields.map((field): [string, string] => [
              t(`report.fields.${field}`),
              report[field] ?? t('report.notExposed'),
            ]),
            [t('report.fields.rooted'), t(report.rooted ? 'report.yes' : 'report.no')],
          ]}
        />
      )}
    </Sheet>
  );
}

function PhoneSetupSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const status = useStatus();
  const server = status.server ?? '';
  const organisation = status.organisation?.code ?? '';
  return (
    <Sheet title={t('phoneSetup.title')} onClose={onClose}>
      <Text tone="secondary" style={styles.explanation}>
        {t('phoneSetup.explanation')}
      </Text>
      <View accessible role="img" aria-label={t('phoneSetup.code')} style={styles.code}>
        <Suspense fallback={<Loading />}>
          <SetupQr value={writeSetupCode({ server, organisation })} />
        </Suspense>
      </View>
      <Facts
        facts={[
          [t('setup.server'), server],
          [t('setup.code'), organisation],
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: metrics.gutter, paddingBottom: 12 },
  code: {
    height: 232,
    alignSelf: 'center',
    marginBottom: 16,
    overflow: 'hidden',
    borderRadius: metrics.radius,
  },
});
