import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayAfter, endOfDay } from '../../lib/expiry';
import { useWorkspace } from '../../state/workspace';
import { ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { inset } from './parts';

const daysAhead = { tomorrow: 1, week: 7, month: 30 };
type Choice = keyof typeof daysAhead | 'never' | 'date';

/** With `maxDays` an expiry is required. `expiresAt` is undefined while the typed date is wrong. */
export function useExpiry(maxDays?: number) {
  const now = useWorkspace().now();
  const [choice, setChoice] = useState<Choice>(maxDays ? 'week' : 'never');
  const [typed, setTyped] = useState(dayAfter(now, daysAhead.week));
  const endOf = (day: string) => endOfDay(day, now, maxDays) ?? undefined;
  const expiresAt =
    choice === 'never' ? null : endOf(choice === 'date' ? typed : dayAfter(now, daysAhead[choice]));
  return { expiresAt, now, maxDays, choice, setChoice, typed, setTyped };
}

export function ExpiryField({ expiry }: { expiry: ReturnType<typeof useExpiry> }) {
  const { t } = useTranslation();
  const { now, maxDays } = expiry;
  const choices: Choice[] = ['never', 'tomorrow', 'week', 'month', 'date'];
  const first = dayAfter(now, 0);
  const rule = maxDays
    ? t('sharing.dateBetween', { first, last: dayAfter(now, maxDays) })
    : t('sharing.dateFrom', { first });
  return (
    <>
      <ChipGroup
        label={t('sharing.expiry')}
        choices={choices
          .filter((value) => !maxDays || value !== 'never')
          .map((value) => ({ value, label: t(`sharing.expiries.${value}`) }))}
        chosen={expiry.choice}
        onChoose={expiry.setChoice}
      />
      {expiry.choice === 'date' && (
        <View style={inset}>
          <Field
            label={t('sharing.lastDay')}
            keyboardType="numbers-and-punctuation"
            value={expiry.typed}
            hint={rule}
            error={expiry.expiresAt === undefined ? rule : null}
            onChangeText={expiry.setTyped}
          />
        </View>
      )}
    </>
  );
}
