import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import XIcon from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { hasText, t } from '../../locales/translate';
import { CallError, codeOf } from '../../services/callError';
import { errorText } from '../../utils/errorText';
import { joinWithDots } from '../../utils/recordText';
import { Button, type ButtonProps } from '../Button';
import { Callout } from '../Callout';
import { IconButton } from '../IconButton';
import type { Choice } from '../inputs/Chips';
import { Inline } from '../Layout';
import { Placeholder } from '../Placeholder';
import { Screen } from '../Screen';
import { ColumnQuestions } from './ColumnQuestions';
import { ImportPreview } from './ImportPreview';
import { SubjectQuestions } from './SubjectQuestions';
import { type SendImport, useImport } from './useImport';

interface Props extends PropsWithChildren {
  title: string;
  /** Where the rows will go, such as the term. */
  target?: string;
  send: SendImport;
  /** What the user may say that a column holds. */
  meanings?: readonly Choice<string>[];
  /** Offered once the file is stored. */
  nextStep?: ButtonProps;
}

/** Choose a file, answer what it leaves open, check its preview, store it. The children say what the file should hold. */
export function ImportFlow({ title, target, send, meanings = [], nextStep, children }: Props) {
  const navigation = useNavigation();
  const { reading, question, draft, stored, isBusy, error, ...steps } = useImport(send);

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

  const footer = (button: ReactNode) => (
    <>
      {error ? <Callout tone="bad" text={importErrorText(error)} /> : null}
      {button}
    </>
  );
  const chooseButton = (
    <Button icon={FileUpIcon} label={t('imports.chooseFile')} isBusy={isBusy} onPress={steps.choose} />
  );
  if (!reading)
    return (
      <Screen title={title} footer={footer(chooseButton)}>
        {children}
      </Screen>
    );

  const { preview, name, columns = [], sheets = [] } = reading;
  const matches = preview?.matches ?? [];
  const topBar = {
    title,
    subtitle: joinWithDots(target, name),
    action: <IconButton icon={XIcon} label={t('common.cancel')} disabled={isBusy} onPress={steps.cancel} />,
  };
  const columnsButton = columns.length > 0 && (
    <Button kind="outline" isSmall label={t('imports.columns.open')} onPress={() => steps.ask('columns')} />
  );

  if (question || !preview) {
    const answering = { answers: draft, onChange: steps.setDraft };
    const isOpen = matches.some(({ text, outcome }) => outcome === 'unmatched' && !draft.subjects[text]);
    const disabled = question === 'subjects' && isOpen;
    return (
      <Screen
        key={question}
        {...topBar}
        footer={footer(
          <Button label={t('imports.check')} isBusy={isBusy} disabled={disabled} onPress={steps.check} />,
        )}
      >
        {question === 'subjects' ? (
          <>
            <SubjectQuestions matches={matches} {...answering} />
            {columnsButton}
          </>
        ) : (
          <ColumnQuestions columns={columns} sheets={sheets} meanings={meanings} {...answering} />
        )}
      </Screen>
    );
  }

  const canStore = !preview.wrong && preview.added + preview.changed > 0;
  return (
    <ImportPreview
      {...topBar}
      preview={preview}
      footer={footer(
        canStore ? <Button label={t('common.save')} isBusy={isBusy} onPress={steps.store} /> : chooseButton,
      )}
    >
      {columnsButton && (
        <Inline wraps gap="s">
          {columnsButton}
          {matches.length > 0 && (
            <Button
              kind="outline"
              isSmall
              label={t('imports.subjects.open')}
              onPress={() => steps.ask('subjects')}
            />
          )}
        </Inline>
      )}
    </ImportPreview>
  );
}

/** The server names a missing column by its key, and the sheet apart from the cause. */
function importErrorText(error: unknown): string {
  const { column, sheet } = error instanceof CallError ? error.details : {};
  const key = `imports.missing.${String(column)}`;
  const text = codeOf(error) === 'missing_column' && hasText(key) ? t(key) : errorText(error);
  return typeof sheet === 'string' ? `${t('imports.sheet', { sheet })} ${text}` : text;
}
