import { limits } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { StepButton } from '../../components/StepButton';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { backgroundApi } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { joinWithDots, termText } from '../../utils/recordText';
import { type CardSelection, selectionText } from './selection';

export function OutdatedCardsScreen({ term, inClass }: CardSelection) {
  const navigation = useNavigation();
  const pages = usePages('listOutdatedCards', { term, class: inClass, limit: limits.pageRows });
  const { data = [], loadMore, isLoadingMore, error } = pages;
  // Each page checks some of the cards, so nothing can be said until the last.
  useEffect(() => {
    if (!isLoadingMore && !error) loadMore?.();
  }, [loadMore, isLoadingMore, error]);
  const label = t('reports.outdated.publish', { count: data.length });

  async function publish() {
    const text = t('reports.cards.replaceEffect', { term: termText(term) });
    if (await askToConfirm({ title: `${label}?`, text, confirmLabel: t('reports.cards.publish') })) {
      await backgroundApi.startReportRun({ term, class: inClass, revise: data.map(({ id }) => id) });
      navigation.goBack();
    }
    return undefined;
  }

  return (
    <ListScreen
      title={t('reports.outdated.title')}
      subtitle={selectionText({ term, inClass })}
      pages={loadMore && !data.length ? { ...pages, data: undefined, loadMore: undefined } : pages}
      empty={{ icon: CircleCheckIcon, title: t('reports.outdated.none') }}
      header={data.length > 0 && <Text variant="caption">{t('reports.outdated.hint')}</Text>}
      footer={data.length > 0 && !loadMore && <StepButton isSmall={false} label={label} take={publish} />}
      renderItem={(student) => (
        <Row
          title={student.name}
          caption={joinWithDots(student.studentNo, student.class)}
          onPress={() => navigation.navigate('ReportCardProof', { student, term })}
        />
      )}
    />
  );
}
