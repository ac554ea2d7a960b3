import type { Subject } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots } from '../../utils/recordText';
import { AddSubjectsScreen } from './SubjectForms';

function SubjectRow({ subject }: { subject: Subject }) {
  const navigation = useNavigation();
  return (
    <Row
      title={subject.name}
      caption={joinWithDots(
        subject.section === 'diniyah' && t('school.subjects.sections.diniyah'),
        subject.spellings.join(', '),
      )}
      onPress={() => navigation.navigate('SchoolSubject', { subject })}
    />
  );
}

function OfferedSubjects({ subjects }: { subjects: Subject[] }) {
  const { run: swap, isBusy } = useAction(async (upper?: Subject, lower?: Subject) => {
    if (upper && lower) await api.updateSubject({ id: lower.id, beforeId: upper.id });
  });
  const Arrows = useIsCramped() ? Stack : Inline;
  return (
    <Rows>
      {subjects.map((subject, index) => (
        <Inline key={subject.id} gap="none">
          <Arrows gap="none">
            <IconButton
              look="plain"
              icon={ArrowUpIcon}
              label={t('school.subjects.up', { name: subject.name })}
              disabled={isBusy || index === 0}
              onPress={() => swap(subjects[index - 1], subject)}
            />
            <IconButton
              look="plain"
              icon={ArrowDownIcon}
              label={t('school.subjects.down', { name: subject.name })}
              disabled={isBusy || index === subjects.length - 1}
              onPress={() => swap(subject, subjects[index + 1])}
            />
          </Arrows>
          <Stack fills>
            <SubjectRow subject={subject} />
          </Stack>
        </Inline>
      ))}
    </Rows>
  );
}

export function SchoolSubjectsScreen() {
  const navigation = useNavigation();
  const { curriculum } = useMe().school;
  const offered = curriculum.filter(({ isRetired }) => !isRetired);
  const retired = curriculum.filter(({ isRetired }) => isRetired);
  const [isFirstList] = useState(!offered.length);
  if (isFirstList) return <AddSubjectsScreen isFirstList />;
  return (
    <Screen
      title={t('school.settings.subjects')}
      footer={
        <Button
          icon={PlusIcon}
          label={t('school.subjects.add')}
          onPress={() => navigation.navigate('AddSubjects', {})}
        />
      }
    >
      {offered.length > 0 && <OfferedSubjects subjects={offered} />}
      {retired.length > 0 && (
        <Section title={t('school.subjects.retired')}>
          <Rows>
            {retired.map((subject) => (
              <SubjectRow key={subject.id} subject={subject} />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
