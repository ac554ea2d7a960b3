import type { ScoreLine } from '@pesantren/contract';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Rows, Section } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { dayText } from '../../../utils/timeText';
import { assessmentsOn } from './sheetAssessments';

export function AssessmentList({ lines, onOpen }: { lines: ScoreLine[]; onOpen: (title?: string) => void }) {
  return (
    <Section title={t('assessments.sheet.list')}>
      <Rows>
        <Row icon={PlusIcon} title={t('assessments.sheet.add')} onPress={() => onOpen()} />
        {assessmentsOn(lines).map(({ kind, title, date, count }) => (
          <Row
            key={title}
            title={title}
            caption={joinWithDots(
              t(`assessments.kind.${kind}`),
              dayText(date),
              t('assessments.sheet.scored', { count, all: lines.length }),
            )}
            onPress={() => onOpen(title)}
          />
        ))}
      </Rows>
    </Section>
  );
}
