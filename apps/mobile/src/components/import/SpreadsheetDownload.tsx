import DownloadIcon from 'lucide-react-native/icons/download';
import { useAction } from '../../hooks/useAction';
import { useClassPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { shareFile } from '../../services/shareFile';
import { fileNameOf } from '../../utils/fileName';
import { Button } from '../Button';
import { Card } from '../Card';
import { Select } from '../inputs/Select';
import { Text } from '../Text';

interface Props {
  title: string;
  text: string;
  name: string;
  /** Whose classes are offered. By default, today's. */
  term?: string;
  /** For a file that is not about students. */
  hasNoClasses?: boolean;
  download: (inClass: string | undefined) => Promise<Uint8Array>;
}

export function SpreadsheetDownload({ title, text, name, term, hasNoClasses, download }: Props) {
  const { inClass, classPicker } = useClassPicker(term);
  const { run, isBusy } = useAction(async () =>
    shareFile(fileNameOf('xlsx', name, inClass), await download(inClass)),
  );
  return (
    <Card>
      <Text variant="subtitle">{title}</Text>
      <Text color="inkSoft">{text}</Text>
      {!hasNoClasses && <Select {...classPicker} />}
      <Button kind="outline" icon={DownloadIcon} label={t('common.download')} isBusy={isBusy} onPress={run} />
    </Card>
  );
}
