import { type AdmissionPeriod, type Applicant, formLockOf } from '@pesantren/contract';
import { useState } from 'react';
import { Callout } from '../../../components/Callout';
import { LoadedScreen } from '../../../components/Screen';
import { type Resource, useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';
import { answersOf } from '../admissionText';
import { ChildStep } from './ChildStep';
import { DocumentsStep } from './DocumentsStep';
import { LockedForm } from './LockedForm';
import { ReviewStep } from './ReviewStep';
import type { FormStep } from './stepBar';

/** The form, one step at a time. The first step saves a draft, so that the rest can wait for another day. */
export function ApplicationFormScreen({ id: savedId }: { id?: string }) {
  const [id, setId] = useState(savedId);
  const [step, goTo] = useState<FormStep>('child');
  const admission = useResource('getAdmission', id ? null : {});
  const saved = useResource('getApplication', id ? { id } : null);
  const resource: Resource<{ period: AdmissionPeriod | null }> = id ? saved : admission;
  const application = saved.data;
  const period = resource.data?.period;

  if (!period)
    return (
      <LoadedScreen title={t('admission.form')} resource={resource}>
        {() => <Callout text={t('admission.noPeriod')} />}
      </LoadedScreen>
    );

  const lock = formLockOf(application ?? { status: 'draft', period }, schoolToday());
  if (lock) return <LockedForm lock={lock} period={period} application={application} />;
  if (application && step === 'documents') return <DocumentsStep application={application} goTo={goTo} />;
  if (application && step === 'review') return <ReviewStep application={application} goTo={goTo} />;

  async function save(child: Applicant) {
    if (id) return api.changeApplication({ id, ...child });
    setId((await api.startApplication(child)).id);
    // The first step would otherwise show again once the new draft has loaded.
    return goTo('documents');
  }
  // The phone's copy is painted first, and may be older than what the server has.
  const version = JSON.stringify(answersOf(application));
  return <ChildStep key={version} saved={application} save={save} onSaved={() => goTo('documents')} />;
}
