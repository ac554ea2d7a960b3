import { endpoints } from '@pesantren/contract';
import { JUZ_COUNT } from '@pesantren/islamic';
import { Callout } from '../../components/Callout';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadedScreen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';

const everyJuz = Array.from({ length: JUZ_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface Props {
  studentId: string;
  studentName: string;
}

function KnownJuzForm({ studentId, studentName, juz }: Props & { juz: number[] }) {
  const form = useEntryForm({
    schema: endpoints.setKnownJuz.input,
    initial: { studentId, juz },
    send: api.setKnownJuz,
  });
  return (
    <FormScreen form={form} title={t('staff.recitation.knownJuz')} subtitle={studentName}>
      <Callout text={t('staff.recitation.knownJuzHint')} />
      <ChoiceField form={form} name="juz" label={t('staff.recitation.juz')} choices={everyJuz} />
    </FormScreen>
  );
}

export function KnownJuzScreen(props: Props) {
  const memorised = useResource('getMemorisation', { studentId: props.studentId });
  const juz = memorised.data?.knownJuz;
  // The key starts the form afresh if the phone's copy turns out to be outdated.
  if (juz) return <KnownJuzForm key={juz.join()} {...props} juz={juz} />;
  return (
    <LoadedScreen title={t('staff.recitation.knownJuz')} resource={memorised}>
      {() => null}
    </LoadedScreen>
  );
}
