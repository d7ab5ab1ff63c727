// What the sheets about shares, members and comments have in common.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Colleague } from '../../../contract/collaboration';
import type { ErrorCode } from '../../../contract/errors';
import { codeText } from '../../lib/translation';
import { Button, type ButtonProps } from '../../ui/Button';
import { EmptyList, Loading } from '../../ui/EmptyList';
import { Problem } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { metrics } from '../../ui/theme';
import { Tile } from '../../ui/Tile';

export const inset = { gap: 8, paddingHorizontal: metrics.gutter, paddingVertical: 8 } as const;

type RowProps = Omit<ComponentProps<typeof ListRow>, 'tile' | 'name'> & { colleague: Colleague };

export function ColleagueRow({ colleague: { name, email }, ...row }: RowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      tile={<Tile icon={email ? 'person-outline' : 'people-outline'} />}
      name={name}
      detail={email ?? t('sharing.group')}
      {...row}
    />
  );
}

/** Stands in for a list that has not arrived from the backend. */
export function Unloaded({ error, reload }: { error?: ErrorCode; reload(): void }) {
  const { t } = useTranslation();
  if (!error) return <Loading />;
  const icon = error === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline';
  const action = { label: t('common.retry'), onPress: reload };
  return <EmptyList icon={icon} text={codeText(error)} action={action} />;
}

/** A sheet's main button, under the cause of its last failure. */
export function Submit({ error, ...button }: ButtonProps & { error: ErrorCode | null }) {
  return (
    <>
      {error && <Problem centred text={codeText(error)} />}
      <Button {...button} />
    </>
  );
}
