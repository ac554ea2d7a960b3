import {
  type Application,
  type DocumentKind,
  documentKinds,
  hasDocument,
  isRequiredDocument,
  missingDocuments,
} from '@pesantren/contract';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { PhotoButtons } from '../../../components/photo/PhotoButtons';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { space } from '../../../theme';
import { DocumentRow } from '../ApplicationDetails';
import { stepBar, type StepProps } from './stepBar';

function DocumentSlot({ application, kind }: { application: Application; kind: DocumentKind }) {
  const document = { id: application.id, kind };
  const removal = useAction(() => api.detachDocument(document));
  return (
    <Card style={styles.slot}>
      <DocumentRow application={application} kind={kind} />
      <PhotoButtons onPhoto={(file) => api.attachDocument(document, { file })} />
      {hasDocument(application, kind) && !isRequiredDocument(kind) && (
        <Button
          kind="danger"
          isSmall
          label={t('common.remove')}
          isBusy={removal.isBusy}
          onPress={removal.run}
        />
      )}
    </Card>
  );
}

export function DocumentsStep({ application, goTo }: StepProps) {
  return (
    <Screen
      {...stepBar('documents')}
      footer={
        <Grid>
          <Button kind="outline" label={t('admission.previous')} onPress={() => goTo('child')} />
          <Button
            label={t('common.next')}
            disabled={missingDocuments(application).length > 0}
            onPress={() => goTo('review')}
          />
        </Grid>
      }
    >
      <Text color="inkOnTint">{t('admission.documentsHint')}</Text>
      {documentKinds.map((kind) => (
        <View key={kind} role="group" aria-label={t(`admission.documents.${kind}`)}>
          <DocumentSlot application={application} kind={kind} />
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ slot: { paddingTop: space.xs, gap: space.s } });
