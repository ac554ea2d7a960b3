import { readSlipLink, type Slip } from '@pesantren/contract';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { t } from '../../locales/translate';
import { colors, radii } from '../../theme';
import { QrCamera } from './QrCamera';

interface Props {
  onScanned: (slip: Slip) => void;
  onClose: () => void;
}

export function SlipScanSheet({ onScanned, onClose }: Props) {
  const [problem, setProblem] = useState<'notASlip' | 'noCamera'>();
  const onUnavailable = useCallback(() => setProblem('noCamera'), []);
  const onRead = useCallback(
    (text: string) => {
      const slip = readSlipLink(text);
      if (slip) onScanned(slip);
      else setProblem('notASlip');
    },
    [onScanned],
  );

  return (
    <Sheet title={t('linking.scan')} onClose={onClose}>
      {problem !== 'noCamera' && (
        <View style={styles.viewfinder}>
          <QrCamera onRead={onRead} onUnavailable={onUnavailable} />
        </View>
      )}
      <Callout tone={problem ? 'bad' : 'good'} text={t(`linking.${problem ?? 'scanHint'}`)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.charcoal,
  },
});
