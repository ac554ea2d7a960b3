import { type ImportSummary, limits } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import XIcon from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { hasText, t } from '../../locales/translate';
import { CallError, codeOf } from '../../services/callError';
import { chooseFile, type ChosenFile } from '../../services/chooseFile';
import { errorText } from '../../utils/errorText';
import { joinWithDots } from '../../utils/recordText';
import { Button, type ButtonProps } from '../Button';
import { Callout } from '../Callout';
import { IconButton } from '../IconButton';
import { Placeholder } from '../Placeholder';
import { Screen } from '../Screen';
import { ImportPreview, type PreviewedImport } from './ImportPreview';

interface Props extends PropsWithChildren {
  title: string;
  /** Where the rows will go, such as the term. */
  target?: string;
  send: (file: Uint8Array, dryRun: boolean) => Promise<PreviewedImport>;
  /** Offered once the file is stored. */
  nextStep?: ButtonProps;
}

/** Choose a file, check its preview, store it. The children say what the file should hold. */
export function ImportFlow({ title, target, send, nextStep, children }: Props) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<ChosenFile & { preview: PreviewedImport }>();
  const [stored, setStored] = useState<ImportSummary>();
  const { run, isBusy, error } = useAction((step: () => Promise<void>) => step(), { showsError: true });
  const failure = error ? <Callout tone="bad" text={importErrorText(error)} /> : null;

  async function choose() {
    const file = await chooseFile(limits.importBytes);
    if (!file) return;
    setChosen(undefined);
    setChosen({ ...file, preview: await send(file.bytes, true) });
  }

  if (stored) {
    const { added, changed, unchanged } = stored;
    return (
      <Screen
        title={title}
        subtitle={target}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <Placeholder
          icon={CircleCheckIcon}
          title={t('imports.stored')}
          text={t('imports.counts', { added, changed, unchanged })}
          action={nextStep}
        />
      </Screen>
    );
  }

  const chooseButton = (
    <Button icon={FileUpIcon} label={t('imports.chooseFile')} isBusy={isBusy} onPress={() => run(choose)} />
  );
  if (!chosen)
    return (
      <Screen
        title={title}
        footer={
          <>
            {failure}
            {chooseButton}
          </>
        }
      >
        {children}
      </Screen>
    );

  const { preview, name, bytes } = chosen;
  const store = async () => setStored(await send(bytes, false));
  const canStore = !preview.wrong && preview.added + preview.changed > 0;
  return (
    <ImportPreview
      title={title}
      subtitle={joinWithDots(target, name)}
      action={
        <IconButton
          icon={XIcon}
          label={t('common.cancel')}
          disabled={isBusy}
          onPress={() => setChosen(undefined)}
        />
      }
      preview={preview}
      footer={
        <>
          {failure}
          {canStore ? (
            <Button label={t('common.save')} isBusy={isBusy} onPress={() => run(store)} />
          ) : (
            chooseButton
          )}
        </>
      }
    />
  );
}

/** The server names a missing column by its key. */
function importErrorText(error: unknown): string {
  const key = `imports.missing.${error instanceof CallError ? String(error.details.column) : ''}`;
  return codeOf(error) === 'missing_column' && hasText(key) ? t(key) : errorText(error);
}
