import type { Subject } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { LoadedScreen, Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, termText } from '../../utils/recordText';

interface PreviewProps {
  title: string;
  subject: Subject;
  onRemoved: () => void;
}

function RemovalPreview({ title, subject: { id, name }, onRemoved }: PreviewProps) {
  const preview = useResource('previewSubjectRemoval', { id });
  const { data } = preview;
  return (
    <LoadedScreen
      title={title}
      resource={preview}
      footer={
        data && (
          <DestructiveButton
            isSmall={false}
            label={t('subjectRemoval.submit')}
            question={`${title}?`}
            effect={t('subjectRemoval.effect')}
            doneText={t('subjectRemoval.done')}
            disabled={data.teachers > 0}
            act={() => api.removeSubject({ id, tag: data.tag }).then(onRemoved)}
          />
        )
      }
    >
      {({ terms, teachers }) => (
        <>
          {teachers > 0 && <Callout tone="bad" text={t('error.subject_is_taught')} />}
          {terms.length ? (
            <>
              <Callout tone="waiting" title={t('subjectRemoval.scoresGo')} text={t('subjectRemoval.hint')} />
              <Rows>
                {terms.map(({ term, students, grades, assessmentScores }) => (
                  <Row
                    key={term}
                    title={termText(term)}
                    caption={joinWithDots(
                      t('subjectRemoval.students', { count: students }),
                      grades > 0 && t('subjectRemoval.grades', { count: grades }),
                      assessmentScores > 0 &&
                        t('subjectRemoval.assessmentScores', { count: assessmentScores }),
                    )}
                  />
                ))}
              </Rows>
            </>
          ) : (
            <Placeholder icon={Trash2Icon} tone="neutral" title={t('subjectRemoval.noScores', { name })} />
          )}
        </>
      )}
    </LoadedScreen>
  );
}

export function RemoveSubjectScreen({ subject }: { subject: Subject }) {
  const navigation = useNavigation();
  const { curriculum } = useMe().school;
  const title = t('subjectRemoval.title', { name: subject.name });
  const leave = () => navigation.navigate('SchoolSubjects', undefined, { pop: true });
  if (curriculum.some(({ id }) => id === subject.id))
    return <RemovalPreview title={title} subject={subject} onRemoved={leave} />;

  // The reply was lost, or another admin was first.
  return (
    <Screen title={title}>
      <Placeholder
        icon={Trash2Icon}
        title={t('subjectRemoval.done')}
        action={{ label: t('common.done'), onPress: leave }}
      />
    </Screen>
  );
}
