import type { CardGap } from '@pesantren/contract';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { Pill } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { type CardSelection, gapTitle, selectionText } from './selection';

function captionOf({ teachers, students, count, soFar }: CardGap): string {
  const others = count - students.length;
  return [
    teachers.length ? t('reports.gaps.teacher', { names: teachers.join(', ') }) : t('reports.gaps.noTeacher'),
    [...students, ...(others ? [t('reports.gaps.others', { count: others })] : [])].join(', '),
    ...(soFar ? [t('reports.gaps.soFar', { count: soFar })] : []),
  ].join('\n');
}

export function CardGapsScreen({ term, inClass }: CardSelection) {
  const gaps = useResource('listCardGaps', { term, class: inClass });
  return (
    <ListScreen
      title={t('reports.gaps.title')}
      subtitle={selectionText({ term, inClass })}
      pages={{ ...gaps, data: gaps.data?.gaps }}
      empty={{ icon: CircleCheckIcon, title: t('reports.gaps.none') }}
      renderItem={(gap) => (
        <Row
          title={gapTitle(gap)}
          caption={captionOf(gap)}
          trailing={<Pill tone="waiting" label={t('reports.gaps.count', { count: gap.count })} />}
        />
      )}
    />
  );
}
