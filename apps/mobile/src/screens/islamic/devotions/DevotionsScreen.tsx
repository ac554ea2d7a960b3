import { type DevotionKind, limits, type SchoolDevotion } from '@pesantren/contract';
import type { Devotion } from '@pesantren/islamic/texts';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import { useCallback } from 'react';
import { Pill } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { IconButton } from '../../../components/IconButton';
import { Inline, Stack } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { Text } from '../../../components/Text';
import { useIsAdmin } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { currentLanguage, t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { ArabicText } from '../ArabicText';
import { type Texts, useBundledTexts } from '../bundledTexts';

export const devotionIcons: Record<DevotionKind, LucideIcon> = {
  supplication: HandHeartIcon,
  dhikr: RepeatIcon,
  hadith: ScrollTextIcon,
};

function DevotionCard({ devotion }: { devotion: Devotion | SchoolDevotion }) {
  const { navigate } = useNavigation();
  const mayEdit = useIsAdmin();
  const { title, arabic, meaning, source } = devotion;
  const isSchools = 'id' in devotion;
  return (
    <Card>
      <Inline gap="s">
        <Stack fills>
          <Text role="heading" aria-level={2} variant="subtitle">
            {title}
          </Text>
        </Stack>
        {!isSchools && devotion.times ? <Pill label={`${devotion.times}×`} /> : null}
        {isSchools && mayEdit && (
          <>
            <IconButton
              icon={PencilIcon}
              label={t('common.edit')}
              onPress={() => navigate('DevotionForm', { kind: devotion.kind, devotion })}
            />
            <DestructiveButton
              kind="icon"
              label={t('common.remove')}
              question={t('islamic.removeQuestion')}
              effect={title}
              act={() => api.removeDevotion({ id: devotion.id })}
            />
          </>
        )}
      </Inline>
      <ArabicText>{arabic}</ArabicText>
      <Text color="inkOnTint">{meaning}</Text>
      <Text variant="label" color="accentInk">
        {t(`islamic.devotions.from.${isSchools ? 'school' : devotion.origin}`, { source })}
      </Text>
    </Card>
  );
}

export function DevotionsScreen({ kind }: { kind: DevotionKind }) {
  const { navigate } = useNavigation();
  const mayAdd = useIsAdmin();
  const bundled = useBundledTexts(
    useCallback(({ loadDevotions }: Texts) => loadDevotions(kind, currentLanguage()), [kind]),
  );
  const added = usePages('listDevotions', { kind, limit: limits.pageRows });
  return (
    <ListScreen<Devotion | SchoolDevotion>
      title={t(`islamic.devotions.${kind}`)}
      // The bundled entries never wait for the network.
      pages={bundled.data ? { ...added, data: [...(added.data ?? []), ...bundled.data] } : bundled}
      hasCards
      header={<Text variant="caption">{t('islamic.devotions.unreviewed')}</Text>}
      renderItem={(devotion) => <DevotionCard devotion={devotion} />}
      empty={{ icon: devotionIcons[kind], title: t('common.noMatch') }}
      footer={
        mayAdd && (
          <Button
            icon={PlusIcon}
            label={t('common.add')}
            onPress={() => navigate('DevotionForm', { kind })}
          />
        )
      }
    />
  );
}
