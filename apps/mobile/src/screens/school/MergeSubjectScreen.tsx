import type { InputOf, Subject } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import MergeIcon from 'lucide-react-native/icons/merge';
import { type ReactNode, useState } from 'react';
import { Callout } from '../../components/Callout';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Labelled } from '../../components/form/Labelled';
import { Chips } from '../../components/inputs/Chips';
import { Select } from '../../components/inputs/Select';
import { ListScreen } from '../../components/ListScreen';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';

type Choice = Pick<InputOf<'mergeSubject'>, 'keep' | 'clashTag'>;

interface PreviewProps {
  title: string;
  subject: Subject;
  into: Subject;
  picker: ReactNode;
}

function MergePreview({ title, subject, into, picker }: PreviewProps) {
  const navigation = useNavigation();
  const pair = { id: subject.id, intoId: into.id };
  const preview = useResource('previewSubjectMerge', pair);
  const { grades = 0, clashes, clashTag } = preview.data ?? {};
  const [chosen, choose] = useState<Choice>({});
  // A choice was about the students who were listed then.
  const keep = chosen.clashTag === clashTag ? chosen.keep : undefined;
  const hasClashes = Boolean(clashes?.length);
  const moving = t('school.merge.grades', { count: grades });

  async function merge() {
    await api.mergeSubject({ ...pair, keep, clashTag });
    navigation.navigate('SchoolSubjects', undefined, { pop: true });
  }

  return (
    <ListScreen
      title={title}
      pages={{ ...preview, data: clashes }}
      empty={{ icon: MergeIcon, title: moving, text: t('school.merge.noClashes') }}
      header={
        <>
          {picker}
          {hasClashes && (
            <>
              <Callout tone="waiting" title={moving} text={t('school.merge.clashes')} />
              <Chips
                label={t('school.merge.keep')}
                choices={[
                  { value: 'score', label: t('school.merge.keepOf', { name: subject.name }) },
                  { value: 'intoScore', label: t('school.merge.keepOf', { name: into.name }) },
                ]}
                value={keep}
                onPress={(value) => choose({ keep: value, clashTag })}
              />
            </>
          )}
        </>
      }
      renderItem={(clash) => (
        <Row
          title={clash.name}
          caption={[
            joinWithDots(clash.studentNo, termText(clash.term)),
            joinWithDots(
              `${subject.name} ${scoreText(clash.score)}`,
              `${into.name} ${scoreText(clash.intoScore)}`,
            ),
          ].join('\n')}
        />
      )}
      footer={
        <DestructiveButton
          isSmall={false}
          label={t('school.merge.submit')}
          question={t('school.merge.question', { name: subject.name, into: into.name })}
          effect={t('school.merge.effect')}
          doneText={t('school.merge.done')}
          disabled={!clashes || (hasClashes && !keep)}
          act={merge}
        />
      }
    />
  );
}

export function MergeSubjectScreen({ subject }: { subject: Subject }) {
  const navigation = useNavigation();
  const { curriculum } = useMe().school;
  const [intoId, setIntoId] = useState<string>();
  const others = curriculum.filter(({ id }) => id !== subject.id);
  const into = others.find(({ id }) => id === intoId);
  const title = t('school.merge.title', { name: subject.name });

  // The reply was lost, or another admin was first.
  if (others.length === curriculum.length)
    return (
      <Screen title={title}>
        <Placeholder
          icon={MergeIcon}
          title={t('school.merge.done')}
          action={{
            label: t('common.done'),
            onPress: () => navigation.navigate('SchoolSubjects', undefined, { pop: true }),
          }}
        />
      </Screen>
    );

  const picker = (
    <Labelled label={t('school.merge.into')} hint={t('school.merge.hint')}>
      <Select
        label={t('school.merge.into')}
        choices={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={intoId}
        onChange={setIntoId}
      />
    </Labelled>
  );
  return into ? (
    <MergePreview title={title} subject={subject} into={into} picker={picker} />
  ) : (
    <Screen title={title}>{picker}</Screen>
  );
}
