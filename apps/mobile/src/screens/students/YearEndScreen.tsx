import {
  isYearEndLocked,
  type PlannedClass,
  type PlannedStudent,
  termIn,
  termParts,
  type YearEnd,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Rows, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Placeholder } from '../../components/Placeholder';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useNoGroups } from '../../hooks/useNoStudents';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { dateText } from '../../utils/timeText';
import { PlannedClassRow, PlannedClassSheet } from './PlannedClassRow';
import { PlannedStudentRow, PlannedStudentSheet } from './PlannedStudentRow';

const totalsText = ({ totals }: YearEnd) =>
  totals
    .map(
      ({ outcome, students: count }) =>
        `${t(`yearEnd.outcome.${outcome}`)}: ${t('staff.studentCount', { count })}`,
    )
    .join('\n');

const undoText = ({ isFinal }: YearEnd) => t(isFinal ? 'yearEnd.final' : 'yearEnd.open');

const isUndecided = ({ outcome }: PlannedClass | PlannedStudent) => !outcome;

function Summary({ plan }: { plan: YearEnd }) {
  const date = dateText(plan.firstDay);
  return (
    <>
      {plan.appliedAt ? (
        <Callout title={t('yearEnd.applied', { date })} text={undoText(plan)} />
      ) : (
        <Callout tone="neutral" title={t('yearEnd.draft')} text={t('yearEnd.draftText', { date })} />
      )}
      {plan.isLate && <Callout tone="waiting" text={t('yearEnd.late', { date })} />}
      {plan.leaversBills > 0 && (
        <Callout tone="waiting" text={t('yearEnd.leaversBills', { count: plan.leaversBills })} />
      )}
      {plan.totals.length > 0 && (
        <Card>
          <Text>{totalsText(plan)}</Text>
          {plan.newcomers > 0 && (
            <Text variant="caption">{t('yearEnd.newcomers', { count: plan.newcomers })}</Text>
          )}
        </Card>
      )}
    </>
  );
}

function PlanRows({ plan }: { plan: YearEnd }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<PlannedClass | PlannedStudent>();
  const close = () => setChosen(undefined);

  const rowOf = (item: PlannedClass | PlannedStudent) =>
    'studentId' in item ? (
      <PlannedStudentRow
        key={`${item.kind} ${item.studentId}`}
        plan={plan}
        student={item}
        onPress={() => setChosen(item)}
      />
    ) : (
      <PlannedClassRow
        key={item.groupId}
        plan={plan}
        planned={item}
        onPress={() =>
          isYearEndLocked(plan)
            ? navigation.navigate('YearEndClass', { groupId: item.groupId, name: item.name })
            : setChosen(item)
        }
      />
    );
  const sections = [
    ['yearEnd.toDecide', [...plan.classes, ...plan.students].filter(isUndecided)],
    ['yearEnd.exceptions', plan.students.filter((student) => !isUndecided(student))],
    ['yearEnd.classes', plan.classes.filter((planned) => !isUndecided(planned))],
  ] as const;

  return (
    <>
      {sections.map(
        ([title, items]) =>
          items.length > 0 && (
            <Section key={title} title={t(title)}>
              <Rows>{items.map(rowOf)}</Rows>
            </Section>
          ),
      )}
      {chosen &&
        ('studentId' in chosen ? (
          <PlannedStudentSheet plan={plan} student={chosen} onClose={close} />
        ) : (
          <PlannedClassSheet plan={plan} planned={chosen} onClose={close} />
        ))}
    </>
  );
}

function ApplyButton({ plan, reload }: { plan: YearEnd; reload: () => Promise<unknown> }) {
  const { run, isBusy } = useAction(async () => {
    const question = {
      title: t('yearEnd.applyQuestion', { date: dateText(plan.firstDay) }),
      text: `${totalsText(plan)}\n\n${undoText(plan)}`,
      confirmLabel: t('yearEnd.apply'),
    };
    if (await askToConfirm(question))
      await api.applyYearEnd({ year: plan.year, fingerprint: plan.fingerprint });
  });
  // A refusal usually means that the preview is out of date.
  return (
    <Button
      label={t('yearEnd.apply')}
      isBusy={isBusy}
      onPress={async () => (await run()) || reload()}
      disabled={[...plan.classes, ...plan.students].some(isUndecided)}
    />
  );
}

export function YearEndScreen() {
  const resource = useResource('getYearEnd', {});
  const noGroups = useNoGroups();
  const plan = resource.data;
  const footer = plan?.appliedAt
    ? !plan.isFinal && (
        <DestructiveButton
          label={t('yearEnd.undo')}
          question={t('yearEnd.undoQuestion')}
          effect={t('yearEnd.undoEffect')}
          act={() => api.undoYearEnd({ year: plan.year })}
        />
      )
    : plan?.classes[0] && <ApplyButton plan={plan} reload={resource.reload} />;

  return (
    <LoadedScreen
      title={t('yearEnd.title')}
      subtitle={plan && t('yearEnd.years', { year: termParts(termIn(plan.year, 2)).year })}
      resource={resource}
      footer={footer}
    >
      {(loaded) =>
        loaded.classes.length ? (
          <>
            <Summary plan={loaded} />
            <PlanRows plan={loaded} />
          </>
        ) : (
          <Placeholder {...noGroups} />
        )
      }
    </LoadedScreen>
  );
}
