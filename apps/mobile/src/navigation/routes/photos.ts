import { studentGrants } from '@pesantren/contract';
import ImagesIcon from 'lucide-react-native/icons/images';
import { StudentPhotoScreen } from '../../screens/profile/StudentPhotoScreen';
import { studentsScreen } from '../chunks';
import type { RouteTable } from '../route';

export const photoRoutes = {
  StudentPhoto: { screen: StudentPhotoScreen, path: 'photos/:studentId', ...studentGrants.profile },
  PhotoUpload: {
    screen: studentsScreen('PhotoUploadScreen'),
    path: 'office/photos',
    ...studentGrants.manage,
    tool: { group: 'students', label: 'photoUpload.title', icon: ImagesIcon, order: 190 },
  },
} satisfies RouteTable;
