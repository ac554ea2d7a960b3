import { t } from '../locales/translate';
import { useOverlays } from '../stores/overlays';
import { Button } from './Button';
import { SheetSurface } from './SheetSurface';
import { TapShield } from './TapCover';
import { Text } from './Text';
import { Toast } from './Toast';

/** The current toast, question and shield, shown by the topmost host only. */
export function Overlays({ host }: { host?: string }) {
  const { toast, confirmation, openSheets } = useOverlays();
  if (openSheets[openSheets.length - 1] !== host) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {confirmation ? (
        <SheetSurface
          above={<TapShield />}
          title={confirmation.title}
          onClose={() => confirmation.answer(false)}
        >
          {confirmation.text ? <Text color="inkOnTint">{confirmation.text}</Text> : null}
          <Button
            kind={confirmation.isDestructive ? 'danger' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => confirmation.answer(true)}
          />
          <Button kind="outline" label={t('common.no')} onPress={() => confirmation.answer(false)} />
        </SheetSurface>
      ) : (
        <TapShield />
      )}
    </>
  );
}
