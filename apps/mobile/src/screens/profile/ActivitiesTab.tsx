import { monthOf } from '@pesantren/contract';
import { useFirstScreenful } from '../../components/BelowTheFold';
import { Rows, Section } from '../../components/Card';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { joinWithDots } from '../../utils/recordText';
import { monthText, weekdayDateText } from '../../utils/timeText';
import { HistoryBody, useHistory } from './History';
import { emptyTab, sectionIcons, type TabProps } from './tabs';

export function ActivitiesTab({ profile, resource }: TabProps) {
  const history = useHistory('listActivities', profile.student.id, profile.activities);
  const activities = useFirstScreenful(history.data, 6);
  const months = new Set(activities.map(({ date }) => monthOf(date)));
  return (
    <HistoryBody resource={resource} history={history}>
      {!months.size && <Placeholder {...emptyTab('activities', profile)} />}
      {[...months].map((month) => (
        <Section key={month} title={monthText(month)}>
          <Rows>
            {activities
              .filter(({ date }) => monthOf(date) === month)
              .map(({ id, title, date, note }) => (
                <Row
                  key={id}
                  icon={sectionIcons.activities}
                  title={title}
                  caption={joinWithDots(weekdayDateText(date), note)}
                />
              ))}
          </Rows>
        </Section>
      ))}
    </HistoryBody>
  );
}
