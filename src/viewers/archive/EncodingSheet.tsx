import { useTranslation } from 'react-i18next';
import { dotted } from '../../lib/format';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { nameEncodings, type NameEncoding } from './name-encodings';

interface Props {
  chosen: NameEncoding;
  onChoose(encoding: NameEncoding): void;
  onClose(): void;
}

export function EncodingSheet({ chosen, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('archive.encoding')} onClose={onClose}>
      {(Object.keys(nameEncodings) as NameEncoding[]).map((encoding) => {
        const { group, known } = nameEncodings[encoding];
        return (
          <SheetRow
            key={encoding}
            label={dotted(t(`nameEncodings.${group}`), known)}
            checked={encoding === chosen}
            onPress={() => {
              onChoose(encoding);
              onClose();
            }}
          />
        );
      })}
    </Sheet>
  );
}
