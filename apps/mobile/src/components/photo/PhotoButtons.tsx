import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { t } from '../../locales/translate';
import { mayUseCamera, type PhotoSource, takePhoto } from '../../services/takePhoto';
import { errorText } from '../../utils/errorText';
import { Button } from '../Button';
import { Labelled } from '../form/Labelled';
import { Grid, Stack } from '../Layout';
import { useScrollIntoView } from '../Scroller';

interface Props {
  /** It may upload the photo: a failure shows under the buttons. */
  onPhoto: (bytes: Uint8Array) => unknown;
}

const sources = [
  { source: 'camera', icon: CameraIcon },
  { source: 'gallery', icon: ImageIcon },
] as const;

export function PhotoButtons({ onPhoto }: Props) {
  const [chosen, setChosen] = useState<PhotoSource>();
  const [unsent, setUnsent] = useState<Uint8Array>();
  const [isCameraRefused, setCameraRefused] = useState(false);
  const { run, isBusy, error } = useAction(
    async (getPhoto: () => Promise<Uint8Array | undefined>) => {
      const photo = await getPhoto();
      setUnsent(photo);
      if (photo) await onPhoto(photo);
      setUnsent(undefined);
    },
    { showsError: true },
  );

  async function photoFrom(source: PhotoSource) {
    setChosen(source);
    const isRefused = source === 'camera' && !(await mayUseCamera());
    setCameraRefused(isRefused);
    return isRefused ? undefined : takePhoto(source);
  }

  const refusal = isCameraRefused ? t('photo.cameraRefused') : undefined;
  const view = useScrollIntoView(error ?? refusal);
  return (
    <Stack ref={view} gap="s">
      <Labelled error={error ? errorText(error) : refusal}>
        <Grid>
          {sources.map(({ source, icon }) => (
            <Button
              key={source}
              kind="outline"
              isSmall
              icon={icon}
              label={t(`photo.${source}`)}
              isBusy={isBusy && source === chosen}
              onPress={() => run(() => photoFrom(source))}
            />
          ))}
        </Grid>
      </Labelled>
      {unsent && !isBusy && (
        <Button isSmall label={t('common.retry')} onPress={() => run(async () => unsent)} />
      )}
    </Stack>
  );
}
