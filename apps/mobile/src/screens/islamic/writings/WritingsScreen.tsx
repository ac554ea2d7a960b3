import type { WritingKind } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LibraryBigIcon from 'lucide-react-native/icons/library-big';
import MicIcon from 'lucide-react-native/icons/mic';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { useListSearch } from '../../../hooks/useListSearch';
import { useIsAdmin } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { joinWithDots, pdfSizeText } from '../../../utils/recordText';
import { dayOfText } from '../../../utils/timeText';

export const writingIcons: Record<WritingKind, LucideIcon> = { sermon: MicIcon, book: LibraryBigIcon };

export function WritingsScreen({ kind }: { kind: WritingKind }) {
  const { navigate } = useNavigation();
  const mayAdd = useIsAdmin();
  const { search, ...searching } = useListSearch(
    { icon: writingIcons[kind], title: t(`islamic.${kind}.none`), text: t('islamic.writings.noneHint') },
    t(`islamic.${kind}.search`),
  );
  return (
    <ListScreen
      title={t(`islamic.${kind}.title`)}
      {...searching}
      pages={usePages('listWritings', { kind, search })}
      renderItem={({ id, title, source, publishedAt, pdfBytes }) => (
        <Row
          icon={pdfBytes ? FileTextIcon : writingIcons[kind]}
          title={title}
          caption={joinWithDots(source, dayOfText(publishedAt), pdfBytes !== null && pdfSizeText(pdfBytes))}
          onPress={() => navigate('Writing', { kind, id })}
        />
      )}
      footer={
        mayAdd && (
          <Button
            icon={PlusIcon}
            label={t(`islamic.${kind}.add`)}
            onPress={() => navigate('WritingForm', { kind })}
          />
        )
      }
    />
  );
}
