import { moneySchool } from '../../apps/server/test/money';
import { servedSchool } from './school';

/** `moneySchool`, serving the web build. */
export const servedMoneySchool = () => moneySchool({}, servedSchool);
