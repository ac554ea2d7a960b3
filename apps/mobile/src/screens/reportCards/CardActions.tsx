import { type CardStatus, limits } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import EyeIcon from 'lucide-react-native/icons/eye';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { StepButton } from '../../components/StepButton';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { chooseFile } from '../../services/chooseFile';
import { askToConfirm } from '../../stores/overlays';
import { joinWithDots, termText } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { askToWithdraw } from './askToWithdraw';

interface Props {
  student: CardStatus;
  term: string;
  onClose: () => void;
}

/** What the office can do with one student's card. */
export function CardActions({ student, term, onClose }: Props) {
  const navigation = useNavigation();
  const { report, name } = student;
  const card = { studentId: student.id, term };

  function view(reportId?: string) {
    onClose();
    navigation.navigate('ReportCardProof', { student, term, reportId });
  }

  async function publish(title: string, send: () => Promise<{ isNew: boolean }>) {
    const text = t(report ? 'reports.cards.replaceEffect' : 'reports.cards.publishEffect', {
      term: termText(term),
    });
    if (!(await askToConfirm({ title, text, confirmLabel: t('reports.cards.publish') }))) return undefined;
    const { isNew } = await send();
    onClose();
    return t(isNew ? 'reports.cards.publishedOne' : 'reports.cards.sameAsBefore');
  }

  async function upload() {
    const file = await chooseFile(limits.pdfBytes, ['application/pdf']);
    return (
      file &&
      publish(t('reports.cards.uploadQuestion', { file: file.name, name }), () =>
        api.uploadReport(card, { file: file.bytes }),
      )
    );
  }

  async function withdraw() {
    if (!(await askToWithdraw(t('reports.cards.withdrawQuestion', { name }), term))) return undefined;
    const { withdrawn } = await api.withdrawReport(card);
    onClose();
    return t('reports.cards.withdrawn', { count: withdrawn });
  }

  return (
    <Sheet title={joinWithDots(name, student.studentNo)} onClose={onClose}>
      <Rows>
        {report && (
          <Row
            icon={FileCheckIcon}
            title={t('reports.cards.viewPublished')}
            caption={momentText(report.publishedAt)}
            onPress={() => view(report.id)}
          />
        )}
        <Row
          icon={EyeIcon}
          title={t('reports.cards.viewDraft')}
          caption={t('reports.cards.draftHint')}
          onPress={() => view()}
        />
      </Rows>
      <StepButton
        isSmall={false}
        label={t('reports.cards.publishOne')}
        take={() => publish(t('reports.cards.publishQuestion', { name }), () => api.publishReportCard(card))}
      />
      <StepButton
        isSmall={false}
        kind="outline"
        icon={FileUpIcon}
        label={t('reports.cards.upload')}
        take={upload}
      />
      {report && (
        <StepButton isSmall={false} kind="danger" label={t('reports.cards.withdrawOne')} take={withdraw} />
      )}
    </Sheet>
  );
}
