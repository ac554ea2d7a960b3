import type { Application } from '@pesantren/contract';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../../components/Meter';
import type { TopBarProps } from '../../../components/TopBar';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';

const formSteps = ['child', 'documents', 'review'] as const;
export type FormStep = (typeof formSteps)[number];

export interface StepProps {
  application: Application;
  goTo: (step: FormStep) => void;
}

/** The header of one step of the form. */
export function stepBar(step: FormStep): TopBarProps {
  const number = formSteps.indexOf(step) + 1;
  return {
    title: t(`admission.steps.${step}`),
    subtitle: t('admission.stepOf', { number, total: formSteps.length }),
    below: (
      <View style={styles.meter}>
        <Meter share={number / formSteps.length} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ meter: { paddingHorizontal: space.gutter, paddingBottom: space.m } });
