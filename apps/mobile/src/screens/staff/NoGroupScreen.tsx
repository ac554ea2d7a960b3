import { Placeholder } from '../../components/Placeholder';
import { LoadedScreen } from '../../components/Screen';
import { useNoGroups } from '../../hooks/useNoStudents';
import type { Resource } from '../../hooks/useResource';

/** Stands in for a teacher's tool until her groups are known, and says so if there are none. */
export function NoGroupScreen({ title, groups }: { title: string; groups: Resource<unknown> }) {
  const noGroups = useNoGroups();
  return (
    <LoadedScreen title={title} resource={groups}>
      {() => <Placeholder {...noGroups} />}
    </LoadedScreen>
  );
}
