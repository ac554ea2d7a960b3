import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { useIsOnline } from '../../stores/connection';
import { colors, radii, sizes, space, tones } from '../../theme';
import { errorText } from '../../utils/errorText';
import { joinWithDots, numberText } from '../../utils/recordText';
import { updatedText, weekdayDateText } from '../../utils/timeText';
import { useTodays } from './useTodays';
import { scopeText, type TodayView, todayViews, viewTones } from './views';

/** What a count's longest word needs at the usual text size. */
const COUNT_WIDTH = 72;

function Count({ view, count }: { view: TodayView; count: number | undefined }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const label = t(`today.view.${view}`);
  const { tint, ink } = count ? tones[viewTones[view]] : { tint: colors.page, ink: colors.inkSoft };
  const figure = count === undefined ? '–' : numberText(count);
  return (
    <Tappable
      onPress={() => navigation.navigate('Today', { view })}
      style={[styles.count, { backgroundColor: tint, minWidth: COUNT_WIDTH * fontScale }]}
    >
      <Text variant="title" style={{ color: ink }}>
        {figure}
      </Text>
      <Text variant="label" style={{ color: ink }}>
        {label}
      </Text>
    </Tappable>
  );
}

function Board({ scope }: { scope: string }) {
  const { data, error, updatedAt, reload } = useTodays(useResource('getToday', {}));
  const isOnline = useIsOnline();
  const retry = useAction(() => reload());
  const hasFailed = Boolean(error) || !isOnline;
  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="heading">
          {t('today.title')}
        </Text>
        <Text variant="caption">{joinWithDots(weekdayDateText(schoolToday()), scope)}</Text>
      </Stack>
      {!data && hasFailed ? (
        <>
          <Callout tone="waiting" title={t('today.notLoaded')} text={error ? errorText(error) : undefined} />
          <Button
            kind="outline"
            isSmall
            label={t('common.retry')}
            isBusy={retry.isBusy}
            onPress={retry.run}
          />
        </>
      ) : (
        <Inline wraps gap="s" style={styles.counts} aria-busy={!data}>
          {todayViews.map((view) => (
            <Count key={view} view={view} count={data?.[view]} />
          ))}
        </Inline>
      )}
      {data && updatedAt && hasFailed ? (
        <Callout tone="waiting" title={t('today.stale')} text={updatedText(updatedAt)} />
      ) : null}
    </Card>
  );
}

/** On Home, for admins and for the leads of groups. */
export function TodayCard() {
  const scope = scopeText(useMe(), schoolToday());
  return scope ? <Board scope={scope} /> : null;
}

const styles = StyleSheet.create({
  counts: { alignItems: 'stretch' },
  count: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: sizes.target,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radii.tile,
  },
});
