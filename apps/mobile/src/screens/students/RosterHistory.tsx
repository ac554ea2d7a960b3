import { type OutputOf, shiftDate, type StudentSpan } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Rows, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Row } from '../../components/Row';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { dateText } from '../../utils/timeText';
import { rosterFactText } from './rosterText';

function daysText({ firstDay, lastDay }: StudentSpan): string {
  const [first, last] = [firstDay && dateText(firstDay), lastDay && dateText(lastDay)];
  if (first && last) return `${first} – ${last}`;
  return first ? t('students.roster.since', { day: first }) : t('students.roster.until', { day: last ?? '' });
}

/** The changes that are planned, and the groups and statuses that are over or began after the arrival. */
export function RosterHistory({ student }: { student: OutputOf<'getStudent'> }) {
  const { id: studentId, firstDay: arrival, history, yearEndDay } = student;
  const navigation = useNavigation();
  const today = schoolToday();
  const changes = history.filter(({ firstDay, lastDay }) => lastDay || firstDay !== arrival);
  const isPlanned = ({ firstDay }: StudentSpan) => firstDay !== arrival && (firstDay ?? '') > today;
  // The plan would only make such a change again.
  const isOfYearEnd = ({ field, firstDay }: StudentSpan) =>
    firstDay === yearEndDay && ['class', 'diniyah', 'status'].includes(field);

  function cancelButton({ field, value, firstDay }: StudentSpan) {
    if (!firstDay) return undefined;
    const before = history.find((span) => span.field === field && span.lastDay === shiftDate(firstDay, -1));
    return (
      <DestructiveButton
        kind="icon"
        label={t('students.roster.cancelPlan', { change: rosterFactText(field, value) })}
        confirmLabel={t('students.roster.cancelPlanConfirm')}
        act={() => api.updateStudent({ studentId, from: firstDay, [field]: before?.value ?? '' })}
      />
    );
  }

  const sections = [
    { title: t('students.roster.planned'), spans: changes.filter(isPlanned).reverse() },
    { title: t('students.roster.history'), spans: changes.filter((span) => !isPlanned(span)) },
  ];
  return sections.map(
    ({ title, spans }) =>
      spans.length > 0 && (
        <Section key={title} title={title}>
          <Rows>
            {spans.map((span) => (
              <Row
                key={`${span.field} ${span.firstDay}`}
                title={rosterFactText(span.field, span.value)}
                caption={daysText(span)}
                {...(isPlanned(span) &&
                  (isOfYearEnd(span)
                    ? { onPress: () => navigation.navigate('YearEnd') }
                    : { trailing: cancelButton(span) }))}
              />
            ))}
          </Rows>
        </Section>
      ),
  );
}
