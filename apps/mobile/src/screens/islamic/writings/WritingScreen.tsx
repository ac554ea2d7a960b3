import type { WritingKind } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { Card } from '../../../components/Card';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { IconButton } from '../../../components/IconButton';
import { PdfScreen } from '../../../components/pdf/PdfScreen';
import { RemovedScreen } from '../../../components/RemovedScreen';
import { LoadedScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useIsAdmin } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { cachedFile } from '../../../services/cachedFiles';
import { codeOf } from '../../../services/callError';
import { joinWithDots } from '../../../utils/recordText';
import { dateOfText } from '../../../utils/timeText';

export function WritingScreen({ kind, id }: { kind: WritingKind; id: string }) {
  const { navigate, goBack } = useNavigation();
  const mayEdit = useIsAdmin();
  const resource = useResource('getWriting', { id });
  const writing = resource.data;
  const action = writing && mayEdit && (
    <>
      <IconButton
        icon={PencilIcon}
        label={t('common.edit')}
        onPress={() => navigate('WritingForm', { kind, writing })}
      />
      <DestructiveButton
        kind="icon"
        label={t('common.remove')}
        question={t('islamic.removeQuestion')}
        effect={writing.title}
        act={() => api.removeWriting({ id }).then(() => goBack())}
      />
    </>
  );

  if (codeOf(resource.error) === 'not_found')
    return <RemovedScreen title={t(`islamic.${kind}.title`)} text={t('islamic.writings.removed')} />;
  if (writing?.pdfBytes) {
    return (
      <PdfScreen
        title={writing.title}
        subtitle={writing.source}
        action={action}
        updatedAt={resource.updatedAt}
        fileName={`${writing.title}.pdf`}
        load={() => cachedFile(`writing-${id}`, () => api.getWritingFile({ id }))}
      />
    );
  }
  return (
    <LoadedScreen title={t(`islamic.${kind}.title`)} action={action} resource={resource}>
      {({ title, source, publishedAt, body }) => (
        <Card>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text variant="caption">{joinWithDots(source, dateOfText(publishedAt))}</Text>
          {/* Apart, so that an Arabic paragraph runs right to left between Indonesian ones. */}
          {body?.split(/\s*\n\s*/).map((paragraph, index) => (
            <Text key={index} selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      )}
    </LoadedScreen>
  );
}
