import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { t } from '../../locales/translate';
import type { CardSelection } from './selection';

export function PublishingTools({
  mayHavePublished,
  ...selection
}: CardSelection & { mayHavePublished: boolean }) {
  const navigation = useNavigation();
  const [isPrinting, setPrinting] = useState(false);
  const { term, inClass } = selection;

  function print(twoSided: boolean) {
    setPrinting(false);
    if (inClass) navigation.navigate('ClassPrint', { term, inClass, twoSided });
  }

  return (
    <>
      <Rows>
        <Row title={t('reports.gaps.title')} onPress={() => navigation.navigate('CardGaps', selection)} />
        <Row
          title={t('reports.upload.title')}
          onPress={() => navigation.navigate('ReportUpload', { term })}
        />
        {mayHavePublished && (
          <Row
            title={t('reports.outdated.title')}
            onPress={() => navigation.navigate('OutdatedCards', selection)}
          />
        )}
        {mayHavePublished && (
          <Row
            title={t('reports.print.title')}
            caption={inClass ? undefined : t('reports.print.chooseClass')}
            onPress={inClass ? () => setPrinting(true) : undefined}
          />
        )}
      </Rows>
      {isPrinting && (
        <Sheet title={t('reports.print.title')} onClose={() => setPrinting(false)}>
          <Rows>
            <Row title={t('reports.print.oneSided')} onPress={() => print(false)} />
            <Row
              title={t('reports.print.twoSided')}
              caption={t('reports.print.twoSidedHint')}
              onPress={() => print(true)}
            />
          </Rows>
        </Sheet>
      )}
    </>
  );
}
