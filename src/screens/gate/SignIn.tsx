import { useTranslation } from 'react-i18next';
import type { SignOutCause } from '../../container/types';
import { codeText } from '../../lib/translation';
import { useContainer, useStatus } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { Problem } from '../../ui/Field';
import { StatusPage } from '../../ui/StatusPage';
import { useLanguageButton } from './language-button';
import { useLeaving } from './leaving';

export function SignIn({ cause }: { cause: SignOutCause | null }) {
  const { t, i18n } = useTranslation();
  const container = useContainer();
  const { organisation, signInError } = useStatus();
  const language = useLanguageButton();
  const leaving = useLeaving('organisation');
  const { busy, error, submit } = useSubmission();
  const failure = busy ? null : (error ?? signInError);
  return (
    <StatusPage
      icon="business-outline"
      title={organisation?.name ?? t('signIn.action')}
      lines={[cause ? t(`signIn.causes.${cause}`) : t('signIn.explanation')]}
      actions={[
        {
          label: t('signIn.action'),
          busy,
          onPress: () => submit(() => container.signIn(i18n.language)),
        },
        // Only an expired session leaves anything on the device to ask about.
        {
          label: t('signIn.changeOrganisation'),
          onPress:
            cause === 'expired' ? leaving.ask : () => submit(() => container.leaveOrganisation()),
        },
        language.button,
      ]}
    >
      {failure && failure !== 'cancelled' && <Problem centred text={codeText(failure)} />}
      {leaving.dialog}
      {language.sheet}
    </StatusPage>
  );
}
