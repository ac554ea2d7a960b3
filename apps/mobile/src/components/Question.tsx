import { t } from '../locales/translate';
import { useOverlays } from '../stores/overlays';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks what `askToConfirm` was given. */
export function Question() {
  const confirmation = useOverlays((overlays) => overlays.confirmation);
  if (!confirmation) return null;
  const { title, text, confirmLabel, isDestructive, answer } = confirmation;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {text ? <Text color="inkOnTint">{text}</Text> : null}
      <Button kind={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
      <Button kind="outline" label={t('common.no')} onPress={() => answer(false)} />
    </Sheet>
  );
}
