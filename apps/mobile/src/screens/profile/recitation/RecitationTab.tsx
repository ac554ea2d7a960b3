import { recitationGrades } from '@pesantren/contract';
import InfoIcon from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { Placeholder } from '../../../components/Placeholder';
import { RecitationPill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { HistoryBody, useHistory } from '../History';
import { emptyTab, type TabProps } from '../tabs';
import { JuzMap } from './JuzMap';
import { MemorisedCard } from './MemorisedCard';
import { LatestComment, RecitationRow } from './RecitationRow';
import { TargetCard } from './TargetCard';
import { WeeklyPace } from './WeeklyPace';

function GradeMeanings() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        isSmall
        icon={InfoIcon}
        label={t('profile.recitation.gradesTitle')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('profile.recitation.gradesTitle')} onClose={() => setOpen(false)}>
          <Rows>
            {recitationGrades.map((grade) => (
              <Row
                key={grade}
                title={t(`profile.recitation.meaning.${grade}`)}
                trailing={<RecitationPill grade={grade} />}
              />
            ))}
          </Rows>
          <Text variant="caption">{t('profile.recitation.counting')}</Text>
        </Sheet>
      )}
    </>
  );
}

export function RecitationTab({ profile, resource }: TabProps) {
  const { memorisation } = profile;
  const history = useHistory('listRecitations', profile.student.id, profile.recitations);
  const hasLearnt = memorisation !== undefined && memorisation.verses > 0;
  return (
    <HistoryBody resource={resource} history={history}>
      {hasLearnt && <MemorisedCard memorisation={memorisation} />}
      {memorisation && <TargetCard memorisation={memorisation} />}
      <LatestComment recitations={history.data} />
      {memorisation && (hasLearnt || Boolean(memorisation.reviews?.length)) && (
        <JuzMap memorisation={memorisation} />
      )}
      {hasLearnt && memorisation.firstRecorded && (
        <BelowTheFold>
          <WeeklyPace weeks={memorisation.weeks} since={memorisation.firstRecorded} />
        </BelowTheFold>
      )}
      {history.data.length ? (
        <BelowTheFold>
          <Section title={t('profile.recitation.history')}>
            <GradeMeanings />
            <Rows>
              {history.data.map((recitation) => (
                <RecitationRow key={recitation.id} recitation={recitation} />
              ))}
            </Rows>
          </Section>
        </BelowTheFold>
      ) : (
        <Placeholder {...emptyTab('recitation', profile)} />
      )}
    </HistoryBody>
  );
}
