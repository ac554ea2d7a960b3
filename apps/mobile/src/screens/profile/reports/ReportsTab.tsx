import { useNavigation } from '@react-navigation/native';
import { Pill } from '../../../components/Badges';
import { Rows } from '../../../components/Card';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { joinWithDots, pdfSizeText, termText } from '../../../utils/recordText';
import { dateOfText } from '../../../utils/timeText';
import { HistoryBody, useHistory } from '../History';
import { emptyTab, sectionIcons, type TabProps } from '../tabs';

export function CorrectionPill({ revision = 1 }: { revision?: number }) {
  return revision > 1 && <Pill tone="info" label={t('reports.cards.revision', { number: revision })} />;
}

export function ReportsTab({ profile, resource }: TabProps) {
  const navigation = useNavigation();
  const history = useHistory('listReports', profile.student.id, profile.reports);
  return (
    <HistoryBody resource={resource} history={history}>
      {history.data.length ? (
        <>
          <Rows>
            {history.data.map((report) => (
              <Row
                key={report.id}
                icon={sectionIcons.reports}
                title={t('profile.reports.title', { term: termText(report.term) })}
                caption={joinWithDots(
                  t('profile.reports.published', {
                    date: dateOfText(report.publishedAt),
                  }),
                  pdfSizeText(report.sizeBytes),
                )}
                trailing={report.revision > 1 && <CorrectionPill revision={report.revision} />}
                onPress={() => navigation.navigate('ReportCard', { report, student: profile.student })}
              />
            ))}
          </Rows>
          <Text variant="caption">{t('profile.reports.keptHint')}</Text>
        </>
      ) : (
        <Placeholder {...emptyTab('reports', profile)} />
      )}
    </HistoryBody>
  );
}
