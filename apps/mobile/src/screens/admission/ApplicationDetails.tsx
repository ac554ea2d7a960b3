import {
  type Application,
  type DocumentKind,
  documentKinds,
  hasDocument,
  isRequiredDocument,
} from '@pesantren/contract';
import FileIcon from 'lucide-react-native/icons/file';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import { useState } from 'react';
import { Card, Rows, Section } from '../../components/Card';
import { DownloadedPhoto } from '../../components/photo/PhotoView';
import { Fact, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Tracker } from '../../components/Tracker';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { answersOf } from './admissionText';
import { applicationSteps } from './standing';

interface DocumentProps {
  application: Application;
  kind: DocumentKind;
}

/** A document's state. Once it is attached, a tap shows its photo. */
export function DocumentRow({ application: { id, documents }, kind }: DocumentProps) {
  const [isOpen, setOpen] = useState(false);
  const title = t(`admission.documents.${kind}`);
  const fileId = documents.find((document) => document.kind === kind)?.fileId;
  if (!fileId) {
    const caption = t(isRequiredDocument(kind) ? 'admission.required' : 'admission.optional');
    return <Row icon={FileIcon} tone="neutral" title={title} caption={caption} />;
  }
  return (
    <>
      <Row
        icon={FileCheckIcon}
        title={title}
        caption={t('admission.attached')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <DownloadedPhoto key={fileId} label={title} load={() => api.getApplicationFile({ id, fileId })} />
        </Sheet>
      )}
    </>
  );
}

/** What the family entered and attached. */
export function ApplicationDetails({ application }: { application: Application }) {
  const attached = documentKinds.filter((kind) => hasDocument(application, kind));
  return (
    <>
      <Section title={t('admission.steps.child')}>
        <Card>
          {answersOf(application).map((answer) => (
            <Fact key={answer.label} {...answer} />
          ))}
        </Card>
      </Section>
      {attached.length > 0 && (
        <Section title={t('admission.steps.documents')}>
          <Rows>
            {attached.map((kind) => (
              <DocumentRow key={kind} application={application} kind={kind} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

export function ApplicationProgress({ application }: { application: Application }) {
  return (
    <Card>
      <Tracker steps={applicationSteps(application)} />
      {application.note ? <Fact label={t('admission.note')} value={application.note} /> : null}
    </Card>
  );
}
