import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Colleague, ColleagueQuery } from '../../../contract/collaboration';
import { codeText } from '../../lib/translation';
import { useColleagues } from '../../state/collaboration';
import { Chip, chipRow } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { ColleagueRow, inset } from './parts';

const rowsShown = 4;

interface Props {
  label?: string;
  among?: Omit<ColleagueQuery, 'q'>;
  chosen: Colleague[];
  onChange(chosen: Colleague[]): void;
}

/** Finds colleagues and groups, and shows those chosen as chips. */
export function ColleaguePicker({ label, among, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { value, error } = useColleagues(typed, among?.only, among?.with);
  const found = value?.colleagues.filter(({ id }) => !chosen.some((each) => each.id === id));
  const searching = typed !== '' || chosen.length === 0;
  const nothing = typed !== '' && found?.length === 0;
  return (
    <>
      <View style={inset}>
        <Field
          label={label ?? t('sharing.recipients')}
          placeholder={t('sharing.nameOrAddress')}
          maxLength={255}
          value={typed}
          hint={nothing ? t('search.noResults', { query: typed }) : undefined}
          error={error && codeText(error)}
          onChangeText={setTyped}
        />
        <View style={chipRow}>
          {chosen.map((each) => (
            <Chip
              key={each.id}
              label={each.name}
              icon="close"
              aria-label={t('sharing.remove', { name: each.name })}
              onPress={() => onChange(chosen.filter((other) => other !== each))}
            />
          ))}
        </View>
      </View>
      {searching &&
        found?.slice(0, rowsShown).map((each) => (
          <ColleagueRow
            key={each.id}
            colleague={each}
            onPress={() => {
              onChange([...chosen, each]);
              setTyped('');
            }}
          />
        ))}
    </>
  );
}
