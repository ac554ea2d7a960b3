import { gateStages, isPermitted, type PermitStage, permitStages } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { TabStrip } from '../../components/TabStrip';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { DeskPermitCard } from './DeskPermitCard';
import { useListSearch } from '../../hooks/useListSearch';

/** The permit desk's lists. The gate gets those that it checks students out and in from. */
export function PermitDeskScreen({ stage: asked }: { stage?: PermitStage }) {
  const navigation = useNavigation();
  const { roles, flags } = useMe();
  const decides = isPermitted('decidePermit', roles, flags);
  const stages = decides ? permitStages : gateStages;
  const stage = stages.find((candidate) => candidate === asked) ?? stages[0];
  const { search, ...searching } = useListSearch({
    icon: DoorOpenIcon,
    title: t(`staff.permit.none.${stage}`),
  });
  const isAnyOverdue = Boolean(usePages('listDeskPermits', { stage: 'overdue' }).data?.length);
  const show = (wanted: PermitStage) => navigation.navigate('PermitDesk', { stage: wanted });

  function fileNew() {
    show('waiting');
    navigation.navigate('DeskPermitForm');
  }

  return (
    <ListScreen
      {...searching}
      title={t('staff.permit.title')}
      below={
        <TabStrip
          tabs={stages.map((value) => ({
            value,
            label: t(`staff.permit.stage.${value}`),
            hasDot: value === 'overdue' && isAnyOverdue,
          }))}
          value={stage}
          onChange={show}
        />
      }
      pages={usePages('listDeskPermits', { stage, search })}
      hasCards
      renderItem={(permit) => (
        <DeskPermitCard key={permit.id} permit={permit} stage={stage} decides={decides} />
      )}
      footer={decides && <Button icon={PlusIcon} label={t('staff.permit.add')} onPress={fileNew} />}
    />
  );
}
