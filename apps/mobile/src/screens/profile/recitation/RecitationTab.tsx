import { type Recitation, recitationGrades, type RecitationKind } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookOpenTextIcon from 'lucide-react-native/icons/book-open-text';
import InfoIcon from 'lucide-react-native/icons/info';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { Placeholder } from '../../../components/Placeholder';
import { RecitationPill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsFeatureOn } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { joinWithDots, passageText } from '../../../utils/recordText';
import { dayText } from '../../../utils/timeText';
import { HistoryBody, useHistory } from '../History';
import { emptyTab, type TabProps } from '../tabs';
import { JuzMap } from './JuzMap';
import { MemorisedCard } from './MemorisedCard';
import { WeeklyPace } from './WeeklyPace';

const kindIcons: Record<RecitationKind, LucideIcon> = {
  memorisation: BookOpenIcon,
  review: RepeatIcon,
  reading: BookOpenTextIcon,
};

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

function RecitationRow({ recitation }: { recitation: Recitation }) {
  const { navigate } = useNavigation();
  const hasReader = useIsFeatureOn('islamic');
  const { kind, date, grade, surah, fromVerse, toVerse } = recitation;
  return (
    <Row
      icon={kindIcons[kind]}
      title={passageText(recitation)}
      caption={joinWithDots(dayText(date), t(`records.recitationKind.${kind}`))}
      trailing={<RecitationPill grade={grade} />}
      onPress={hasReader ? () => navigate('QuranReader', { surah, verse: fromVerse, toVerse }) : undefined}
    />
  );
}

export function RecitationTab({ profile, resource }: TabProps) {
  const { memorisation } = profile;
  const history = useHistory('listRecitations', profile.student.id, profile.recitations);
  return (
    <HistoryBody resource={resource} history={history}>
      {memorisation && memorisation.verses > 0 && (
        <>
          <MemorisedCard memorisation={memorisation} />
          <JuzMap spans={memorisation.spans} />
          <BelowTheFold>
            <WeeklyPace weeks={memorisation.weeks} />
          </BelowTheFold>
        </>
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
