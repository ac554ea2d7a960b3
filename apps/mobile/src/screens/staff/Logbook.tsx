import PlusIcon from 'lucide-react-native/icons/plus';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Grid } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { Fact, Row, type RowProps } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { t } from '../../locales/translate';
import { useMayCorrect } from './useMayCorrect';

export interface LogLine extends Omit<RowProps, 'onPress'> {
  /** Labels and values for the sheet that the row opens. Blank ones are left out. */
  facts: [label: string, value: string | null][];
  /** Left out for an entry that nobody may change. */
  changes?: { authorId: string; correct: () => void; remove: () => Promise<unknown> };
  /** A button for any reader. */
  step?: ReactNode;
}

interface Props<Entry> extends Omit<ComponentProps<typeof ListScreen<Entry>>, 'renderItem'> {
  lineOf: (entry: Entry) => LogLine;
  add?: ButtonProps;
}

function EntrySheet({
  line: { title, facts, changes, step },
  onClose,
}: {
  line: LogLine;
  onClose: () => void;
}) {
  const mayCorrect = useMayCorrect();
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {facts.map(([label, value]) => (value ? <Fact key={label} label={label} value={value} /> : null))}
      </Card>
      {step}
      {changes &&
        (mayCorrect(changes.authorId) ? (
          <Grid>
            <DestructiveButton
              label={t('common.remove')}
              question={t('staff.removeQuestion')}
              effect={t('staff.removeEffect')}
              confirmLabel={t('staff.confirmRemoval')}
              doneText={t('staff.removed')}
              act={() => changes.remove().then(onClose)}
            />
            <Button
              kind="outline"
              isSmall
              label={t('common.edit')}
              onPress={() => {
                onClose();
                changes.correct();
              }}
            />
          </Grid>
        ) : (
          <Callout tone="neutral" text={t('error.not_author')} />
        ))}
    </Sheet>
  );
}

/** What was entered with one tool. A row opens its entry, which the author can correct or remove. */
export function Logbook<Entry extends { id: string }>({ lineOf, add, ...list }: Props<Entry>) {
  const [openId, setOpenId] = useState<string>();
  const opened = list.pages.data?.find(({ id }) => id === openId);
  if (openId && !opened) setOpenId(undefined);
  return (
    <>
      <ListScreen
        {...list}
        renderItem={(entry) => (
          <Row icon={list.empty.icon} {...lineOf(entry)} onPress={() => setOpenId(entry.id)} />
        )}
        footer={add ? <Button icon={PlusIcon} {...add} /> : list.footer}
      />
      {opened && <EntrySheet line={lineOf(opened)} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
