import { recipientOf } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pill } from '../Badges';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListScreen } from '../ListScreen';
import { Meter } from '../Meter';
import { Placeholder } from '../Placeholder';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { TabStrip } from '../TabStrip';
import { Text } from '../Text';
import { t } from '../../locales/translate';
import { errorText } from '../../utils/errorText';
import { joinWithDots } from '../../utils/recordText';
import { type BatchFile, type BatchKind, isWaiting, useFileBatch } from './useFileBatch';

interface Props extends BatchKind {
  /** Where the locale has this kind's words. */
  words: 'photoUpload' | 'reports.upload';
  icon: LucideIcon;
  subtitle?: string;
}
type Wording = Pick<Props, 'words' | 'subtitle'>;

const piles = ['matched', 'ambiguous', 'unmatched'] as const;
type Pile = (typeof piles)[number];

function pileOf(entry: BatchFile): Pile {
  if (entry.outcome === 'ambiguous' || entry.outcome === 'repeated') return 'ambiguous';
  return entry.outcome === 'unchanged' || (recipientOf(entry) && !entry.refusal) ? 'matched' : 'unmatched';
}

function FileRow({ entry, words }: Wording & { entry: BatchFile }) {
  const { name, outcome, students, isSent, refusal } = entry;
  const whose = students.map((student) => joinWithDots(student.name, student.studentNo, student.class));
  const result = refusal ? errorText(refusal) : t(`${words}.outcome.${isSent ? 'unchanged' : outcome}`);
  if (pileOf(entry) !== 'matched') return <Row title={name} caption={[result, ...whose].join('\n')} />;
  const tone = !isWaiting(entry) ? 'good' : outcome === 'replaces' ? 'waiting' : 'neutral';
  return <Row title={name} caption={whose.join()} trailing={<Pill tone={tone} label={result} />} />;
}

function Preview({
  entries,
  sending,
  stop,
  clear,
  words,
  subtitle,
}: ReturnType<typeof useFileBatch> & Wording & { entries: BatchFile[] }) {
  const navigation = useNavigation();
  const inPile = (wanted: Pile) => entries.filter((entry) => pileOf(entry) === wanted);
  const [pile, setPile] = useState(() => piles.find((one) => inPile(one).length) ?? 'matched');
  const count = inPile('matched').length;
  const waiting = entries.filter(isWaiting).length;
  const stored = count - waiting;
  const leftOut = entries.length - count;

  const button = sending.isBusy ? (
    <Button kind="outline" label={t('fileBatch.pause')} onPress={stop} />
  ) : waiting ? (
    <Button
      label={t(stored ? `${words}.resume` : `${words}.send`, { count: waiting })}
      onPress={sending.run}
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
  return (
    <ListScreen
      title={t(`${words}.title`)}
      subtitle={subtitle}
      action={
        <IconButton icon={XIcon} label={t(`${words}.startOver`)} disabled={sending.isBusy} onPress={clear} />
      }
      below={
        <TabStrip
          value={pile}
          onChange={setPile}
          tabs={piles.map((value) => ({
            value,
            label: `${t(`fileBatch.pile.${value}`)} ${inPile(value).length}`,
          }))}
        />
      }
      header={
        <Card>
          <Text variant="subtitle" aria-live="polite">
            {count ? t(`${words}.progress`, { stored, count }) : t(`${words}.noneMatched`)}
          </Text>
          {count > 0 && <Meter share={stored / count} />}
          {leftOut > 0 && <Text variant="caption">{t('fileBatch.leftOut', { count: leftOut })}</Text>}
        </Card>
      }
      pages={{ data: inPile(pile), error: undefined, reload: async () => {} }}
      renderItem={(entry) => <FileRow entry={entry} words={words} />}
      empty={{ icon: CircleCheckIcon, tone: 'neutral', title: t('fileBatch.emptyPile') }}
      footer={
        <>
          {sending.error && waiting ? (
            <Callout tone="bad" title={t('fileBatch.interrupted')} text={errorText(sending.error)} />
          ) : null}
          {button}
        </>
      }
    />
  );
}

/** Choose many files, check whose each is, and send those that leave no doubt. */
export function FileBatchScreen({ words, icon, subtitle, ...kind }: Props) {
  const batch = useFileBatch(kind);
  const { entries, choosing } = batch;
  if (entries) return <Preview {...batch} entries={entries} words={words} subtitle={subtitle} />;
  return (
    <Screen
      title={t(`${words}.title`)}
      subtitle={subtitle}
      footer={
        <>
          {choosing.error ? <Callout tone="bad" text={errorText(choosing.error)} /> : null}
          <Button icon={icon} label={t(`${words}.choose`)} isBusy={choosing.isBusy} onPress={choosing.run} />
        </>
      }
    >
      <Placeholder icon={icon} title={t(`${words}.naming`)} text={t(`${words}.namingText`)} />
      <Callout tone="neutral" text={t(`${words}.resumeHint`)} />
    </Screen>
  );
}
