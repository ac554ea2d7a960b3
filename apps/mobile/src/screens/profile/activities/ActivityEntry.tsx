import type { Activity } from '@pesantren/contract';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { weekdayDateText } from '../../../utils/timeText';
import { sectionIcons } from '../tabs';
import { Gallery } from './Gallery';

export function ActivityEntry({ activity }: { activity: Activity }) {
  const { title, date, note, isAchievement, photoIds } = activity;
  const day = weekdayDateText(date);
  // An everyday activity takes one row, so that the others stand out.
  if (!isAchievement && !photoIds.length)
    return <Row icon={sectionIcons.activities} title={title} caption={joinWithDots(day, note)} />;
  return (
    <View>
      {isAchievement ? (
        <Row
          icon={TrophyIcon}
          tone="waiting"
          title={title}
          caption={joinWithDots(t('activities.achievement'), day)}
        />
      ) : (
        <Row icon={sectionIcons.activities} title={title} caption={day} />
      )}
      {note || photoIds.length ? (
        <Stack style={styles.details}>
          {note ? <Text>{note}</Text> : null}
          {photoIds.length > 0 && <Gallery activity={activity} />}
        </Stack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: space.m } });
