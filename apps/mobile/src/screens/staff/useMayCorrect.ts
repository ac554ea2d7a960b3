import { useMe } from '../../hooks/useMe';

/** Whether this user may change a record by that author. */
export function useMayCorrect(): (authorId: string) => boolean {
  const { id, roles } = useMe();
  return (authorId) => authorId === id || roles.includes('admin');
}
