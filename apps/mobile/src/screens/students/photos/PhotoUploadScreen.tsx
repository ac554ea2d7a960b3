import ImagesIcon from 'lucide-react-native/icons/images';
import { FileBatchScreen } from '../../../components/batch/FileBatchScreen';
import { api, backgroundApi } from '../../../services/api';

export function PhotoUploadScreen() {
  return (
    <FileBatchScreen
      words="photoUpload"
      icon={ImagesIcon}
      mimeTypes={['image/*']}
      faults={['damaged_image', 'not_an_image', 'too_many_pixels']}
      match={(files) =>
        api.matchStudentPhotos({ files: files.map(({ name, sizeBytes }) => ({ name, sizeBytes })) })
      }
      send={(studentId, file, source) => backgroundApi.setStudentPhoto({ studentId, source }, { file })}
    />
  );
}
