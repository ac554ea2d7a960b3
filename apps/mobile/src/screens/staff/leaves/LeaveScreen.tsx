import { gateStages, type Leave, type LeavePreview, type PermitStage } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { Fact } from '../../../components/Row';
import { TabStrip } from '../../../components/TabStrip';
import { useAction } from '../../../hooks/useAction';
import { useListSearch } from '../../../hooks/useListSearch';
import { useNow } from '../../../hooks/useNow';
import { usePages } from '../../../hooks/usePages';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { periodText, stepText } from '../../../utils/permitText';
import { DeskPermitCard } from '../DeskPermitCard';
import { LeaveReview } from './LeaveReview';
import { audienceText } from './LeaveRow';

const stages = [...gateStages, 'closed'] as const;

function LeaveCard({ leave }: { leave: Leave }) {
  const navigation = useNavigation();
  const { id, reason, from, to, cancelledAt } = leave;
  const terms = { id, reason, from, to };
  const isOver = useNow() > to;
  const [preview, setPreview] = useState<LeavePreview>();
  const findMissing = useAction(async () => setPreview(await api.previewLeave(terms)));
  return (
    <Card>
      <Fact label={audienceText(leave)} value={periodText(leave)} />
      {cancelledAt ? (
        <Fact label={t('records.permit.cancelled')} value={stepText(cancelledAt)} />
      ) : (
        <>
          <Fact label={t('permits.filed')} value={stepText(leave.grantedAt, leave.grantedByName)} />
          <Grid>
            {!isOver && (
              <Button
                kind="danger"
                isSmall
                label={t('permits.leave.cancelAll')}
                onPress={() => navigation.navigate('LeaveCancellation', { id, reason })}
              />
            )}
            <Button
              isSmall
              label={t('permits.leave.correctAll')}
              onPress={() => navigation.navigate('LeaveCorrection', terms)}
            />
          </Grid>
          {!isOver && (
            <Button
              kind="plain"
              isSmall
              label={t('permits.leave.complete')}
              isBusy={findMissing.isBusy}
              onPress={findMissing.run}
            />
          )}
        </>
      )}
      {preview && (
        <LeaveReview
          terms={leave}
          preview={preview}
          label={t('permits.leave.grant')}
          apply={() => api.correctLeave(terms)}
          onClose={() => setPreview(undefined)}
        />
      )}
    </Card>
  );
}

export function LeaveScreen({ id, stage: asked }: { id: string; stage?: PermitStage }) {
  const leave = useResource('getLeave', { id }).data;
  const [chosen, setChosen] = useState(asked);
  const stage = chosen ?? stages.find((candidate) => leave?.counts[candidate]) ?? 'approved';
  const { search, header, empty } = useListSearch({
    icon: DoorOpenIcon,
    title: t(`staff.permit.none.${stage}`),
  });
  return (
    <ListScreen
      title={leave?.reason ?? t('permits.leave.title')}
      below={
        <TabStrip<PermitStage>
          tabs={stages.map((value) => ({
            value,
            label: `${t(`staff.permit.stage.${value}`)} ${leave?.counts[value] ?? ''}`.trim(),
          }))}
          value={stage}
          onChange={setChosen}
        />
      }
      header={
        <>
          {leave && <LeaveCard leave={leave} />}
          {header}
        </>
      }
      empty={empty}
      pages={usePages('listDeskPermits', { stage, leaveId: id, search })}
      hasCards
      renderItem={(permit) => <DeskPermitCard key={permit.id} permit={permit} stage={stage} decides />}
    />
  );
}
