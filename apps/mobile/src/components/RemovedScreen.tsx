import ArchiveXIcon from 'lucide-react-native/icons/archive-x';
import { Placeholder } from './Placeholder';
import { Screen } from './Screen';

/** Stands for something that everyone may read, once the server no longer has it. */
export function RemovedScreen({ title, text }: { title: string; text: string }) {
  return (
    <Screen title={title}>
      <Placeholder icon={ArchiveXIcon} tone="neutral" title={text} />
    </Screen>
  );
}
