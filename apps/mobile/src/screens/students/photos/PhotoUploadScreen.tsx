import { photoRecipient } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ImagesIcon from 'lucide-react-native/icons/images';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pill } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { Meter } from '../../../components/Meter';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { errorText } from '../../../utils/errorText';
import { joinWithDots } from '../../../utils/recordText';
import { type BatchPhoto, isWaiting, usePhotoBatch } from './usePhotoBatch';

const piles = ['matched', 'ambiguous', 'unmatched'] as const;
type Pile = (typeof piles)[number];

function pileOf(photo: BatchPhoto): Pile {
  if (photo.outcome === 'ambiguous' || photo.outcome === 'repeated') return 'ambiguous';
  return photo.outcome === 'unchanged' || (photoRecipient(photo) && !photo.refusal) ? 'matched' : 'unmatched';
}

function PhotoRow({ photo }: { photo: BatchPhoto }) {
  const { name, outcome, students, isSent, refusal } = photo;
  const whose = students.map((student) => joinWithDots(student.name, student.studentNo, student.class));
  const words = refusal ? errorText(refusal) : t(`photoUpload.outcome.${isSent ? 'unchanged' : outcome}`);
  if (pileOf(photo) !== 'matched') return <Row title={name} caption={[words, ...whose].join('\n')} />;
  const tone = !isWaiting(photo) ? 'good' : outcome === 'replaces' ? 'waiting' : 'neutral';
  return <Row title={name} caption={whose.join()} trailing={<Pill tone={tone} label={words} />} />;
}

function Preview({
  photos,
  sending,
  stop,
  clear,
}: ReturnType<typeof usePhotoBatch> & { photos: BatchPhoto[] }) {
  const navigation = useNavigation();
  const inPile = (wanted: Pile) => photos.filter((photo) => pileOf(photo) === wanted);
  const [pile, setPile] = useState(() => piles.find((one) => inPile(one).length) ?? 'matched');
  const count = inPile('matched').length;
  const waiting = photos.filter(isWaiting).length;
  const stored = count - waiting;
  const leftOut = photos.length - count;

  const button = sending.isBusy ? (
    <Button kind="outline" label={t('photoUpload.pause')} onPress={stop} />
  ) : waiting ? (
    <Button
      label={t(stored ? 'photoUpload.resume' : 'photoUpload.send', { count: waiting })}
      onPress={sending.run}
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
  return (
    <ListScreen
      title={t('photoUpload.title')}
      action={
        <IconButton
          icon={XIcon}
          label={t('photoUpload.startOver')}
          disabled={sending.isBusy}
          onPress={clear}
        />
      }
      below={
        <TabStrip
          value={pile}
          onChange={setPile}
          tabs={piles.map((value) => ({
            value,
            label: `${t(`photoUpload.pile.${value}`)} ${inPile(value).length}`,
          }))}
        />
      }
      header={
        <Card>
          <Text variant="subtitle" aria-live="polite">
            {count ? t('photoUpload.progress', { stored, count }) : t('photoUpload.noneMatched')}
          </Text>
          {count > 0 && <Meter share={stored / count} />}
          {leftOut > 0 && <Text variant="caption">{t('photoUpload.leftOut', { count: leftOut })}</Text>}
        </Card>
      }
      pages={{ data: inPile(pile), error: undefined, reload: async () => {} }}
      renderItem={(photo) => <PhotoRow photo={photo} />}
      empty={{ icon: CircleCheckIcon, tone: 'neutral', title: t('photoUpload.emptyPile') }}
      footer={
        <>
          {sending.error && waiting ? (
            <Callout tone="bad" title={t('photoUpload.interrupted')} text={errorText(sending.error)} />
          ) : null}
          {button}
        </>
      }
    />
  );
}

export function PhotoUploadScreen() {
  const batch = usePhotoBatch();
  const { photos, choosing } = batch;
  if (photos) return <Preview {...batch} photos={photos} />;
  return (
    <Screen
      title={t('photoUpload.title')}
      footer={
        <>
          {choosing.error ? <Callout tone="bad" text={errorText(choosing.error)} /> : null}
          <Button
            icon={ImagesIcon}
            label={t('photoUpload.choose')}
            isBusy={choosing.isBusy}
            onPress={choosing.run}
          />
        </>
      }
    >
      <Placeholder icon={ImagesIcon} title={t('photoUpload.naming')} text={t('photoUpload.namingText')} />
      <Callout tone="neutral" text={t('photoUpload.resumeHint')} />
    </Screen>
  );
}
