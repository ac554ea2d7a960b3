import { StackActions, useNavigation } from '@react-navigation/native';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { RecitationPill } from '../../components/RecordPills';
import { Row } from '../../components/Row';
import { t } from '../../locales/translate';
import { type QueuedRecitation, recitationIdOf, recitationsIn } from '../../services/queuedRecitations';
import { isUnsent, useOutbox } from '../../stores/outbox';
import { passageText } from '../../utils/recordText';

const formFor = (entry: QueuedRecitation) => ({
  studentName: entry.studentName,
  recitation: { ...entry.recitation, id: recitationIdOf(entry) },
  waitingId: entry.id,
});

export function CorrectWaitingButton({ entry }: { entry: QueuedRecitation }) {
  const { navigate } = useNavigation();
  return (
    <Button
      kind="outline"
      isSmall
      label={t('common.edit')}
      onPress={() => navigate('RecitationForm', formFor(entry))}
    />
  );
}

/** A student's recitations that are on this phone only. Each opens in place of the current form. */
export function RecitationsWaiting({ studentId }: { studentId: string }) {
  const { dispatch } = useNavigation();
  const waiting = recitationsIn(useOutbox().entries.filter(isUnsent), studentId);
  if (!waiting.length) return null;
  return (
    <Rows>
      {waiting.map((entry) => (
        <Row
          key={entry.id}
          icon={CloudUploadIcon}
          tone={entry.refusal ? 'bad' : 'waiting'}
          title={passageText(entry.recitation)}
          caption={t('recitation.form.waiting')}
          trailing={<RecitationPill grade={entry.recitation.grade} isExam={entry.recitation.isExam} />}
          onPress={() => dispatch(StackActions.replace('RecitationForm', formFor(entry)))}
        />
      ))}
    </Rows>
  );
}
