import { type Role, studentStatuses } from '@pesantren/contract';
import { t } from '../locales/translate';

export const roleChoices = (some: readonly Role[]) =>
  some.map((value) => ({ value, label: t(`records.role.${value}`) }));

export const rolesText = (held: readonly Role[]): string =>
  held.map((role) => t(`records.role.${role}`)).join(', ');

export const statusChoices = () =>
  studentStatuses.map((value) => ({ value, label: t(`records.studentStatus.${value}`) }));

export const nameOfUser = ({ name }: { name: string }): string => name || t('users.nameless');
