import type { InvitationStage, InvitedStudent } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../components/Callout';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { inlineMomentText } from '../../utils/timeText';
import { stageLooks } from './stageLooks';

function contactText({ relation, phone, state, cause, httpStatus, at }: InvitedStudent['contacts'][number]) {
  const outcome = t(`invitations.state.${state}`, { when: at ? inlineMomentText(at) : '' });
  return joinWithDots(
    `${t(`records.relation.${relation}`)} ${phoneText(phone)}`,
    outcome,
    cause && t(`texts.cause.${cause}`, { httpStatus: httpStatus ?? undefined }),
  );
}

function captionOf({ studentNo, class: inClass, guardians, contacts }: InvitedStudent) {
  const heading = joinWithDots(
    studentNo,
    inClass,
    guardians > 0 && t('linking.desk.guardianCount', { count: guardians }),
  );
  return [heading, ...(guardians ? [] : contacts.map(contactText))].join('\n');
}

export function InvitedStudentsScreen({ stage, inClass }: { stage: InvitationStage; inClass?: string }) {
  const navigation = useNavigation();
  const hasHint = stage === 'noNumber' || stage === 'sent';
  return (
    <ListScreen
      title={t(`invitations.stage.${stage}`)}
      subtitle={inClass}
      pages={usePages('listInvitedStudents', { stage, class: inClass })}
      header={hasHint && <Callout text={t(`invitations.${stage}Hint`)} />}
      empty={{ ...stageLooks[stage], title: t('invitations.noneAtStage') }}
      renderItem={(student) => (
        <Row
          title={student.name}
          caption={captionOf(student)}
          onPress={() =>
            navigation.navigate(stage === 'noNumber' ? 'RosterEntry' : 'StudentLinks', {
              studentId: student.id,
            })
          }
        />
      )}
    />
  );
}
