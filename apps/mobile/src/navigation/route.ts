import { type FeatureKey, type Me, refusalOf, type Role, roles } from '@pesantren/contract';
import type { ReactNode } from 'react';
import type { Placement } from '../hooks/useMenu';

export interface AppRoute extends Placement {
  /** It gets the route's params as its props. */
  screen: (params: never) => ReactNode;
  /** The deep link. Only a screen whose params are plain text or numbers can have one. */
  path?: string;
  /** The params that a deep link gives as numbers. */
  numbers?: readonly string[];
  /** The values that a deep link may give these params. */
  choices?: Record<string, readonly string[]>;
  feature?: FeatureKey;
  /** Any of these roles; admins always pass. Left out, everyone may open it. */
  roles?: readonly Role[];
  /** Only for a user with a linked child or a student's own account. */
  needsStudent?: boolean;
}

export type RouteTable = Record<string, AppRoute>;

export const mayOpen = (route: AppRoute, me: Me): boolean =>
  (!route.needsStudent || me.students.length > 0) &&
  !refusalOf({ roles: route.roles ?? roles, feature: route.feature }, me.roles, me.flags);

export const hasKnownChoices = ({ choices = {} }: AppRoute, params: object = {}): boolean =>
  Object.entries(params).every(
    ([name, value]) => value === undefined || (choices[name]?.includes(value) ?? true),
  );
