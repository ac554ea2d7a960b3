import type { CardStatus } from '@pesantren/contract';
import { useState } from 'react';
import { Pill } from '../../components/Badges';
import { Select } from '../../components/inputs/Select';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { StepButton } from '../../components/StepButton';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { useClassPicker, useTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { dotted, termText } from '../../utils/recordText';
import { CardActions } from './CardActions';
import { RunProgress } from './RunProgress';

function CardPill({ report }: Pick<CardStatus, 'report'>) {
  if (!report) return <Pill tone="neutral" label={t('office.cards.notPublished')} />;
  if (report.isUploaded) return <Pill tone="info" label={t('office.cards.uploaded')} />;
  return (
    <Pill
      label={
        report.revision > 1
          ? t('office.cards.revision', { number: report.revision })
          : t('office.cards.published')
      }
    />
  );
}

export function ReportPublishingScreen() {
  const { term, termPicker } = useTermPicker();
  const { inClass, classPicker } = useClassPicker();
  const { search, header, empty } = useListSearch(useNoStudents());
  const cards = usePages('listCardStatuses', { term, class: inClass, search });
  const [opened, setOpened] = useState<CardStatus>();
  const label = inClass ? t('office.cards.publishClass', { name: inClass }) : t('office.cards.publishAll');

  async function publishAll() {
    const lacksGrades = cards.data?.some(({ grades }) => !grades);
    const effect = `${t('office.cards.publishEffect', { term: termText(term) })} ${t('office.cards.runEffect')}`;
    const text = lacksGrades ? `${t('office.cards.gradesMissing')}\n\n${effect}` : effect;
    if (await askToConfirm({ title: `${label}?`, text, confirmLabel: t('office.cards.publish') }))
      await api.startReportRun({ term, class: inClass });
    return undefined;
  }

  return (
    <>
      <ListScreen
        title={t('office.cards.title')}
        pages={cards}
        empty={empty}
        header={
          <>
            <Select {...termPicker} />
            <Select {...classPicker} />
            <RunProgress term={term} onFinished={cards.reload} />
            {header}
          </>
        }
        footer={
          !search &&
          Boolean(cards.data?.length) && <StepButton isSmall={false} label={label} take={publishAll} />
        }
        renderItem={(student) => (
          <Row
            title={student.name}
            caption={dotted(
              student.studentNo,
              student.class,
              t('office.cards.gradeCount', { count: student.grades }),
              !student.hasNote && t('office.cards.noNote'),
            )}
            trailing={<CardPill report={student.report} />}
            onPress={() => setOpened(student)}
          />
        )}
      />
      {opened && <CardActions student={opened} term={term} onClose={() => setOpened(undefined)} />}
    </>
  );
}
