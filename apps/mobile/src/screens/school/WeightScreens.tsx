import { assessmentKinds, endpoints, weightsIn } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { termText } from '../../utils/recordText';
import { weightsText } from '../../utils/weightsText';

export function WeightsScreen() {
  const { choices } = useTermPicker().termPicker;
  const { school } = useMe();
  const navigation = useNavigation();
  return (
    <Screen title={t('assessments.weights.title')}>
      <Rows>
        {choices.map(({ value: term, label }) => (
          <Row
            key={term}
            title={label}
            caption={weightsText(weightsIn(school, term))}
            onPress={() => navigation.navigate('TermWeights', { term })}
          />
        ))}
      </Rows>
    </Screen>
  );
}

export function TermWeightsScreen({ term }: { term: string }) {
  const form = useEntryForm({
    schema: endpoints.setWeights.input,
    initial: { term, ...weightsIn(useMe().school, term) },
    send: (weights) => api.setWeights(weights),
  });
  return (
    <FormScreen title={t('assessments.weights.title')} subtitle={termText(term)} form={form}>
      <Callout text={t('assessments.weights.hint')} />
      {assessmentKinds.map((kind) => (
        <NumberField
          key={kind}
          form={form}
          name={kind}
          label={t(`assessments.kind.${kind}`)}
          inputMode="numeric"
        />
      ))}
    </FormScreen>
  );
}
