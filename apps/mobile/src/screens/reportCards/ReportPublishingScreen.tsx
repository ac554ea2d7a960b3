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
import { useClassPicker, useReportingTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots } from '../../utils/recordText';
import { askToPublish } from './askToPublish';
import { askToWithdraw } from './askToWithdraw';
import { CardActions } from './CardActions';
import { PublishingTools } from './PublishingTools';
import { RunProgress } from './RunProgress';

function CardPill({ report }: Pick<CardStatus, 'report'>) {
  if (!report) return <Pill tone="neutral" label={t('reports.cards.notPublished')} />;
  if (report.isOutdated) return <Pill tone="waiting" label={t('reports.outdated.pill')} />;
  if (report.isUploaded) return <Pill tone="info" label={t('reports.cards.uploaded')} />;
  return (
    <Pill
      label={
        report.revision > 1
          ? t('reports.cards.revision', { number: report.revision })
          : t('reports.cards.published')
      }
    />
  );
}

function WithdrawButton({ term, inClass }: { term: string; inClass?: string }) {
  const label = inClass
    ? t('reports.cards.withdrawClass', { name: inClass })
    : t('reports.cards.withdrawAll');

  async function withdraw() {
    if (!(await askToWithdraw(`${label}?`, term, t('reports.cards.withdrawManyEffect')))) return undefined;
    const { withdrawn } = await api.withdrawReports({ term, class: inClass });
    return t('reports.cards.withdrawn', { count: withdrawn });
  }
  return <StepButton kind="danger" label={label} take={withdraw} />;
}

export function ReportPublishingScreen() {
  const { term, termPicker } = useReportingTermPicker();
  const { inClass, classPicker } = useClassPicker(term);
  const { search, header, empty } = useListSearch(useNoStudents());
  const cards = usePages('listCardStatuses', { term, class: inClass, search });
  const [openedId, setOpenedId] = useState<string>();
  // A run may publish this card while its sheet is open.
  const opened = cards.data?.find(({ id }) => id === openedId);
  const mayHavePublished = Boolean(cards.loadMore) || cards.data?.some(({ report }) => report);
  const label = inClass ? t('reports.cards.publishClass', { name: inClass }) : t('reports.cards.publishAll');

  async function publishAll() {
    if (await askToPublish(`${label}?`, { term, inClass }))
      await api.startReportRun({ term, class: inClass });
    return undefined;
  }

  return (
    <>
      <ListScreen
        title={t('reports.cards.title')}
        pages={cards}
        empty={empty}
        header={
          <>
            <Select {...termPicker} />
            <Select {...classPicker} />
            <RunProgress term={term} onFinished={cards.reload} />
            {!search && (
              <PublishingTools term={term} inClass={inClass} mayHavePublished={Boolean(mayHavePublished)} />
            )}
            {!search && mayHavePublished && <WithdrawButton term={term} inClass={inClass} />}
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
            caption={joinWithDots(
              student.studentNo,
              student.class,
              t('reports.cards.gradeCount', { count: student.grades }),
              !student.hasNote && t('reports.cards.noNote'),
            )}
            trailing={<CardPill report={student.report} />}
            onPress={() => setOpenedId(student.id)}
          />
        )}
      />
      {opened && <CardActions student={opened} term={term} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
