import type { Page, SharedNote } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import { Monogram, Pill } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Card, Section } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { Text } from '../../../components/Text';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { dayText } from '../../../utils/timeText';

function NoteCard({ note, date, sharedWith, mentorName }: SharedNote) {
  const name = mentorName || t('activities.notes.mentor');
  return (
    <Card>
      <Inline>
        <Monogram name={name} size={40} />
        <Stack fills gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{dayText(date)}</Text>
        </Stack>
      </Inline>
      <Text selectable>{note}</Text>
      {sharedWith === 'leads' && (
        <Inline>
          <Pill tone="info" label={t('activities.notes.audience.leads')} />
        </Inline>
      )}
    </Card>
  );
}

export function LatestNotes({ studentId, notes }: { studentId: string; notes: Page<SharedNote> }) {
  const navigation = useNavigation();
  return (
    <Section title={t('activities.notes.title')}>
      {notes.items.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      {notes.nextCursor ? (
        <Button
          kind="outline"
          isSmall
          label={t('activities.notes.all')}
          onPress={() => navigation.navigate('SharedNotes', { studentId })}
        />
      ) : null}
    </Section>
  );
}

export function SharedNotesScreen({ studentId }: { studentId: string }) {
  return (
    <ListScreen
      title={t('activities.notes.title')}
      pages={usePages('listSharedNotes', { studentId })}
      hasCards
      empty={{
        icon: HeartHandshakeIcon,
        title: t('activities.notes.none'),
        text: t('activities.notes.noneText'),
      }}
      renderItem={(note) => <NoteCard {...note} />}
    />
  );
}
