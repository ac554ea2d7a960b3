import type { ComponentType } from 'react';
import { Placeholder } from '../../components/Placeholder';
import { LoadedScreen } from '../../components/Screen';
import { useNoGroups } from '../../hooks/useNoStudents';
import { type OwnGroups, useOwnGroups } from './useGroupChoice';

interface Props {
  title: string;
  tool: ComponentType<{ groups: OwnGroups }>;
}

/** Shows a teacher's tool once their groups are known, and says so if there are none. */
export function WithGroups({ title, tool: Tool }: Props) {
  const groups = useOwnGroups();
  const noGroups = useNoGroups();
  const [first, ...others] = groups.data ?? [];
  if (first) return <Tool groups={[first, ...others]} />;
  return (
    <LoadedScreen title={title} resource={groups}>
      {() => <Placeholder {...noGroups} />}
    </LoadedScreen>
  );
}
