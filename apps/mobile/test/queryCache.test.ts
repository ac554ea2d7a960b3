import { queryClient, queryFor } from '../src/services/queryCache';
import { QUERY_PREFIX } from '../src/services/queryStorage';
import { openVault, vault } from '../src/services/vault';

jest.mock('../src/services/credentials', () => ({
  sendAuthenticated: () => Promise.reject(new Error('no signal')),
}));
afterEach(() => queryClient.clear());

test('after an update, a stored answer still opens without signal, unless it lacks a field', async () => {
  await openVault('mother');
  const read = async (data) => {
    const queryKey = ['listGroups', { term: `2026/2027-${data.items[0].size ? 1 : 2}` }];
    const queryHash = JSON.stringify(queryKey);
    const stored = { buster: '0.0.1/3', queryKey, queryHash, state: { data, dataUpdatedAt: 1 } };
    await vault.setItem(`${QUERY_PREFIX}-${queryHash}`, JSON.stringify(stored));
    return queryClient.fetchQuery(queryFor(...queryKey));
  };
  const group = { id: '01a3006e-6657-70a5-81bc-93e56fb03f25', kind: 'class', name: 'VII-A' };
  const whole = { items: [{ ...group, size: 30, since: 'an older field' }], nextCursor: null };
  expect(await read(whole)).toEqual(whole);
  await expect(read({ items: [group], nextCursor: null })).rejects.toThrow('no signal');
});
