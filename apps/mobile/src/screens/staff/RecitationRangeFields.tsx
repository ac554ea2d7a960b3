import { validate } from '@pesantren/contract';
import { type Passage, SURAH_COUNT, surahName } from '@pesantren/islamic';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '../../components/form/ChoiceFields';
import { NumberField } from '../../components/form/TextFields';
import { Chips } from '../../components/inputs/Chips';
import { Grid, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { EntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { surahsText } from '../../utils/recordText';
import {
  entryRange,
  type EntryUnit,
  entryUnits,
  passageIn,
  rangeOf,
  type RecitationEntry,
} from './recitationEntry';

type Form = EntryForm<RecitationEntry>;

const surahs = Array.from({ length: SURAH_COUNT }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}. ${surahName(index + 1)}`,
}));

const numeric = { inputMode: 'numeric', selectTextOnFocus: true } as const;

/** Nothing while the range is incomplete or wrong. */
function typedPassage({ unit, surah, fromVerse, toSurah, toVerse, first, last }: Partial<RecitationEntry>) {
  const typed = { unit, surah, fromVerse, toSurah: toSurah || undefined, toVerse, first, last };
  const { value } = validate(entryRange, typed);
  return value && passageIn(value);
}

function changeUnit(form: Form, unit: EntryUnit, suggested: Passage): void {
  const values = form.getValues();
  // A blank, since the form would read a missing value as its initial one.
  const { toSurah = '', ...range } = rangeOf(typedPassage(values) ?? suggested, unit);
  form.reset({ ...values, ...range, toSurah } as RecitationEntry, { keepDefaultValues: true });
}

/** From any verse to any later one, by verse, page or juz. An exam is by juz. */
export function RecitationRangeFields({ form, suggested }: { form: Form; suggested: Passage }) {
  const values = useWatch({ control: form.control });
  const { unit = 'verse' } = values;
  const isExam = values.kind === 'exam';
  useEffect(() => {
    if (isExam && unit !== 'juz') changeUnit(form, 'juz', suggested);
  });
  const passage = unit !== 'verse' && typedPassage(values);
  return (
    <>
      {!isExam && (
        <Chips
          label={t('recitation.form.unit')}
          choices={entryUnits.map((value) => ({ value, label: t(`recitation.form.by.${value}`) }))}
          value={unit}
          onPress={(chosen) => changeUnit(form, chosen, suggested)}
        />
      )}
      {unit === 'verse' ? (
        <Grid>
          <SelectField form={form} name="surah" label={t('staff.recitation.surah')} choices={surahs} />
          <NumberField form={form} name="fromVerse" label={t('staff.recitation.fromVerse')} {...numeric} />
          <SelectField
            form={form}
            name="toSurah"
            label={t('recitation.form.toSurah')}
            choices={[{ value: '', label: t('recitation.form.sameSurah') }, ...surahs]}
          />
          <NumberField form={form} name="toVerse" label={t('staff.recitation.toVerse')} {...numeric} />
        </Grid>
      ) : (
        <Stack gap="xs">
          <Grid>
            <NumberField form={form} name="first" label={t(`recitation.form.first.${unit}`)} {...numeric} />
            <NumberField form={form} name="last" label={t(`recitation.form.last.${unit}`)} {...numeric} />
          </Grid>
          <Text variant="caption">{passage ? surahsText(passage) : ' '}</Text>
        </Stack>
      )}
    </>
  );
}
