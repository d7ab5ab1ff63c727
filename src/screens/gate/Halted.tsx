// The pages on which the user can only try again or leave.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../contract/errors';
import { complianceReasons } from '../../../contract/protocol';
import { codeText, i18n } from '../../lib/translation';
import { useContainer } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { Problem } from '../../ui/Field';
import { StatusPage } from '../../ui/StatusPage';
import { useLeaving } from './leaving';

const knownReasons = Object.keys(complianceReasons) as (keyof typeof complianceReasons)[];

/** The backend's own reasons are translated, and an administrator's are shown as typed. */
export function reasonText(reason: string): string {
  const known = knownReasons.find((key) => complianceReasons[key] === reason);
  return known ? i18n.t(`blocked.reasons.${known}`) : reason;
}

function useRetryOrSignOut(unchanged: string) {
  const { t } = useTranslation();
  const container = useContainer();
  const leaving = useLeaving('account');
  const { busy, error, submit } = useSubmission();
  const [tried, setTried] = useState(false);
  const retry = () => submit(() => container.retry().then(() => setTried(true)));
  return {
    actions: [
      { label: t('common.retry'), busy, onPress: retry },
      { label: leaving.label, onPress: leaving.ask },
    ],
    children: (
      <>
        {!busy && (error || tried) && (
          <Problem centred text={error ? codeText(error) : unchanged} />
        )}
        {leaving.dialog}
      </>
    ),
  };
}

export function Blocked({ reason }: { reason: string | null }) {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon="shield-outline"
      tone="failure"
      title={t('blocked.title')}
      lines={[reasonText(reason ?? complianceReasons.flagged), t('blocked.copiesRemoved')]}
      {...useRetryOrSignOut(t('blocked.still'))}
    />
  );
}

export function Unavailable({ code }: { code: ErrorCode }) {
  const { t } = useTranslation();
  const offline = code === 'unreachable';
  return (
    <StatusPage
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="busy"
      title={t('unavailable.title')}
      lines={[codeText(code), offline && t('unavailable.passcodeHint')]}
      {...useRetryOrSignOut(t('unavailable.still'))}
    />
  );
}

export function Elsewhere() {
  const { t } = useTranslation();
  const container = useContainer();
  const { busy, error, submit } = useSubmission();
  return (
    <StatusPage
      icon="browsers-outline"
      title={t('elsewhere.title')}
      lines={[t('elsewhere.explanation')]}
      actions={[
        { label: t('elsewhere.action'), busy, onPress: () => submit(() => container.takeOver()) },
      ]}
    >
      {error && <Problem centred text={codeText(error)} />}
    </StatusPage>
  );
}
