import { gateStages, isPermitted, type PermitStage, permitStages } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ClockAlertIcon from 'lucide-react-native/icons/clock-alert';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useListSearch } from '../../hooks/useListSearch';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { DeskPermitCard } from './DeskPermitCard';
import { FoldedLeaves } from './leaves/FoldedLeaves';

const NAMES_SHOWN = 3;

const useOverduePermits = () => usePages('listDeskPermits', { stage: 'overdue' }).data ?? [];

/** On Home and above the desk's other lists, while a student is overdue. */
export function OverduePrompt() {
  const navigation = useNavigation();
  const names = useOverduePermits().map(({ studentName }) => studentName);
  if (!names.length) return null;
  return (
    <Rows>
      <Row
        icon={ClockAlertIcon}
        tone="bad"
        title={t('staff.permit.someOverdue')}
        caption={`${names.slice(0, NAMES_SHOWN).join(', ')}${names.length > NAMES_SHOWN ? ', …' : ''}`}
        onPress={() => navigation.navigate('PermitDesk', { stage: 'overdue' })}
      />
    </Rows>
  );
}

/** The permit desk's lists. The gate gets those that it checks students out and in from. */
export function PermitDeskScreen({ stage: asked }: { stage?: PermitStage }) {
  const navigation = useNavigation();
  const { roles, flags } = useMe();
  const decides = isPermitted('decidePermit', roles, flags);
  const stages = decides ? permitStages : gateStages;
  const stage = stages.find((candidate) => candidate === asked) ?? stages[0];
  const { search, header, empty } = useListSearch({
    icon: DoorOpenIcon,
    title: t(`staff.permit.none.${stage}`),
  });
  // A search finds everyone, in a group leave or not; and so does the list, if the leaves can't be read.
  const mayFold = decides && !search;
  const { data: leaves, error } = usePages(
    'listLeaves',
    mayFold ? { stage: stage === 'closed' ? undefined : stage } : null,
  );
  const withoutLeaves = mayFold && (leaves !== undefined || !error);
  const hasLeaves = mayFold && leaves !== undefined && leaves.length > 0;
  const isAnyOverdue = useOverduePermits().length > 0;
  const show = (wanted: PermitStage) => navigation.navigate('PermitDesk', { stage: wanted });

  function fileNew() {
    show('approved');
    navigation.navigate('DeskPermitForm');
  }

  return (
    <ListScreen
      empty={hasLeaves ? { icon: DoorOpenIcon, title: t('permits.leave.noOthers') } : empty}
      header={
        <>
          {stage !== 'overdue' && <OverduePrompt />}
          {header}
          {hasLeaves && <FoldedLeaves leaves={leaves} stage={stage} />}
        </>
      }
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
      pages={usePages('listDeskPermits', { stage, search, withoutLeaves })}
      hasCards
      renderItem={(permit) => (
        <DeskPermitCard key={permit.id} permit={permit} stage={stage} decides={decides} />
      )}
      footer={decides && <Button icon={PlusIcon} label={t('staff.permit.add')} onPress={fileNew} />}
    />
  );
}
