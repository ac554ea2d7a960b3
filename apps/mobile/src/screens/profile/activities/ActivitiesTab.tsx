import { monthOf } from '@pesantren/contract';
import { useState } from 'react';
import { useFirstScreenful } from '../../../components/BelowTheFold';
import { Rows, Section } from '../../../components/Card';
import { Chips } from '../../../components/inputs/Chips';
import { Skeleton } from '../../../components/Loaded';
import { Placeholder } from '../../../components/Placeholder';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { monthText } from '../../../utils/timeText';
import { HistoryBody, useHistory } from '../History';
import { emptyTab, type TabProps } from '../tabs';
import { ActivityEntry } from './ActivityEntry';
import { LatestNotes } from './SharedNotes';

export function ActivitiesTab({ profile, resource }: TabProps) {
  const { student, sharedNotes, achievementCount = 0 } = profile;
  const studentId = student.id;
  const [chosen, choose] = useState<'all' | 'achievements'>('all');
  const achievementsOnly = chosen === 'achievements' && achievementCount > 0;

  const history = useHistory('listActivities', studentId, profile.activities);
  const atHand = history.data.filter(({ isAchievement }) => isAchievement);
  const lacksSome = achievementsOnly && atHand.length < achievementCount;
  const achievements = usePages('listActivities', lacksSome ? { studentId, achievementsOnly } : null);
  const activities = useFirstScreenful(achievementsOnly ? (achievements.data ?? atHand) : history.data, 6);
  const months = new Set(activities.map(({ date }) => monthOf(date)));

  return (
    <HistoryBody resource={resource} history={achievementsOnly ? achievements : history}>
      {achievementCount > 0 && (
        <Chips
          label={t('activities.show')}
          value={chosen}
          onPress={choose}
          choices={[
            { value: 'all', label: t('activities.all') },
            { value: 'achievements', label: t('activities.achievements', { total: achievementCount }) },
          ]}
        />
      )}
      {!achievementsOnly && sharedNotes?.items.length ? (
        <LatestNotes studentId={studentId} notes={sharedNotes} />
      ) : null}
      {!history.data.length && <Placeholder {...emptyTab('activities', profile)} />}
      {[...months].map((month) => (
        <Section key={month} title={monthText(month)}>
          <Rows>
            {activities
              .filter(({ date }) => monthOf(date) === month)
              .map((activity) => (
                <ActivityEntry key={activity.id} activity={activity} />
              ))}
          </Rows>
        </Section>
      ))}
      {lacksSome && !achievements.data && !achievements.error && <Skeleton />}
    </HistoryBody>
  );
}
