import Share2Icon from 'lucide-react-native/icons/share-2';
import { useCallback, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDownload } from '../../hooks/useDownload';
import { t } from '../../locales/translate';
import { codeOf } from '../../services/callError';
import { shareFile } from '../../services/shareFile';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Frame } from '../Frame';
import { Loaded, LoadFailure } from '../Loaded';
import { ScrollBody } from '../Screen';
import { TopBar, type TopBarProps } from '../TopBar';
import { PdfPages } from './PdfPages';

interface Props extends TopBarProps {
  fileName: string;
  /** When the server last confirmed that this is the current file. */
  updatedAt?: number;
  /** Called when the screen opens. Wrap it in `cachedFile` for a PDF that should open offline. */
  load: () => Promise<Uint8Array>;
}

/** Shows a PDF, with a button that saves, prints or shares it. */
export function PdfScreen({ fileName, updatedAt, load, ...topBar }: Props) {
  const download = useDownload(load);
  const bytes = download.data;
  const [failure, setFailure] = useState<{ error: unknown }>();
  const onError = useCallback((error?: unknown) => setFailure({ error }), []);
  const sharing = useAction(shareFile);

  return (
    <Frame
      updatedAt={updatedAt}
      footer={
        bytes && (
          <Button
            icon={Share2Icon}
            label={t('common.saveOrShare')}
            onPress={() => sharing.run(fileName, bytes)}
          />
        )
      }
    >
      <TopBar {...topBar} />
      {bytes && !failure ? (
        <PdfPages bytes={bytes} onError={onError} />
      ) : (
        <ScrollBody>
          <Loaded resource={download}>
            {() =>
              // In a browser the viewer itself is a download, which can fail.
              codeOf(failure?.error) ? (
                <LoadFailure error={failure?.error} reload={async () => setFailure(undefined)} />
              ) : (
                <Callout tone="waiting" text={t('common.unreadablePdf')} />
              )
            }
          </Loaded>
        </ScrollBody>
      )}
    </Frame>
  );
}
