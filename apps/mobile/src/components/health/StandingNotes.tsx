import type { HealthNote, HealthNotes } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import HeartPulseIcon from 'lucide-react-native/icons/heart-pulse';
import PillIcon from 'lucide-react-native/icons/pill';
import PlusIcon from 'lucide-react-native/icons/plus';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../locales/translate';
import type { Tone } from '../../theme';
import { joinWithDots } from '../../utils/recordText';
import { dateOfText } from '../../utils/timeText';
import { Rows, Section } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

const looks: Record<HealthNote['kind'], { icon: LucideIcon; tone: Tone }> = {
  allergy: { icon: TriangleAlertIcon, tone: 'bad' },
  condition: { icon: HeartPulseIcon, tone: 'waiting' },
  medicine: { icon: PillIcon, tone: 'info' },
};

export function StandingNotes({ studentId, notes }: { studentId: string; notes: HealthNotes }) {
  const navigation = useNavigation();
  const openForm = (note?: HealthNote) => navigation.navigate('HealthNoteForm', { studentId, note });
  const none = notes.items.length ? undefined : t('illness.notes.none');
  return (
    <Section title={t('illness.notes.title')}>
      {none && !notes.canAdd ? (
        <Text variant="caption">{none}</Text>
      ) : (
        <Rows>
          {notes.items.map((note) => (
            <Row
              key={note.id}
              {...looks[note.kind]}
              title={note.text}
              caption={joinWithDots(
                `${t(`illness.notes.kind.${note.kind}`)}, ${t(`illness.notes.source.${note.source}`)}`,
                dateOfText(note.updatedAt),
              )}
              onPress={note.canChange ? () => openForm(note) : undefined}
            />
          ))}
          {notes.canAdd && (
            <Row icon={PlusIcon} title={t('illness.notes.add')} caption={none} onPress={() => openForm()} />
          )}
        </Rows>
      )}
    </Section>
  );
}
