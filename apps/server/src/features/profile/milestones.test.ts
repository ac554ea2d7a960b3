import { BEGINNING, FOREVER, profileSections } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool } from '../../../test';
import { renameGroup } from '../students/history/rename';

async function family() {
  const made = await familySchool();
  const { school, admin, guardian, studentId } = made;
  const profile = () => guardian.getProfile({ studentId });
  return {
    ...made,
    profile,
    goTo: (date) => school.clock.set(`${date}T08:00:00+07:00`),
    change: (fields) => admin.updateStudent({ studentId, ...fields }),
    milestones: async () => (await profile()).milestones,
  };
}

test('moves are told with the names of their day, and a rename is not one', async () => {
  const { school, goTo, change, milestones, profile } = await family();
  expect(await milestones()).toEqual([]);
  await change({ room: 'Umar 1' });
  goTo('2027-02-01');
  await change({ class: 'VIII-B', room: 'Umar 2' });
  goTo('2027-03-01');
  await school.write((tx) => renameGroup(tx, { kind: 'room', name: 'Umar 2' }, 'Utsman 2'));
  goTo('2027-04-01');
  await change({ room: '' });
  goTo('2027-07-01');
  await change({ class: 'IX-B' });

  expect(await milestones()).toEqual([
    { date: '2027-07-01', event: 'promoted', kind: 'class', from: 'VIII-B', to: 'IX-B' },
    { date: '2027-04-01', event: 'unplaced', kind: 'room', from: 'Utsman 2' },
    { date: '2027-02-01', event: 'moved', kind: 'class', from: 'VIII-A', to: 'VIII-B' },
    { date: '2027-02-01', event: 'moved', kind: 'room', from: 'Umar 1', to: 'Umar 2' },
    { date: '2027-01-20', event: 'placed', kind: 'room', to: 'Umar 1' },
  ]);
  // An app of 0.1.0 draws a section that it does not know as a blank row.
  expect(
    (await profile()).timeline.items.filter(({ section }) => !profileSections.includes(section)),
  ).toEqual([]);
});

test('a mistake that is corrected on its day leaves nothing', async () => {
  const { change, milestones } = await family();
  await change({ class: 'VIII-C', status: 'on_leave' });
  await change({ class: 'VIII-A', status: 'active' });
  expect(await milestones()).toEqual([]);
});

test('nothing of a planned move or leaving shows before the school’s midnight', async () => {
  const { school, goTo, change, profile } = await family();
  await change({ class: 'VIII-B', from: '2027-02-01' });
  await change({ status: 'withdrawn', from: '2027-03-01' });
  school.clock.set('2027-01-31T23:59:59.999+07:00');
  const before = await profile();
  expect([before.milestones, before.stays]).toEqual([[], [{ first: BEGINNING, last: FOREVER }]]);
  school.clock.advance(1);
  expect((await profile()).milestones).toMatchObject([{ event: 'moved', to: 'VIII-B' }]);
  goTo('2027-03-01');
  expect(await profile()).toMatchObject({
    milestones: [{ date: '2027-03-01', event: 'withdrawn' }, { event: 'moved' }],
    stays: [{ first: BEGINNING, last: '2027-02-28' }],
  });
});

test('a leave is within a stay, and a graduate who returns starts another', async () => {
  const { goTo, change, profile } = await family();
  await change({ status: 'on_leave' });
  goTo('2027-02-10');
  await change({ status: 'active' });
  goTo('2027-06-20');
  await change({ status: 'graduated' });
  await change({ status: 'active', class: 'X-A', from: '2027-07-12' });
  expect((await profile()).arrivesOn).toBe('2027-07-12');
  goTo('2027-07-12');
  const { milestones, stays, arrivesOn } = await profile();
  expect(milestones).toEqual([
    { date: '2027-07-12', event: 'returned', kind: 'class', to: 'X-A' },
    { date: '2027-06-20', event: 'graduated' },
    { date: '2027-02-10', event: 'resumed' },
    { date: '2027-01-20', event: 'on_leave' },
  ]);
  expect(stays).toEqual([
    { first: BEGINNING, last: '2027-06-19' },
    { first: '2027-07-12', last: FOREVER },
  ]);
  expect(arrivesOn).toBeUndefined();
});

test('a child who has yet to arrive has a first day and no past, and then one line for arriving', async () => {
  const { school, goTo } = await family();
  const child = await school.addStudent({ class: 'VII-A', room: 'Umar 1', firstDay: '2027-07-12' });
  const mother = await school.addUser({ children: [child] });
  const profile = () => mother.getProfile({ studentId: child.id });
  expect(await profile()).toMatchObject({ arrivesOn: '2027-07-12', stays: [], milestones: [] });
  goTo('2027-07-12');
  expect((await profile()).milestones).toEqual([
    { date: '2027-07-12', event: 'arrived', kind: 'class', to: 'VII-A' },
  ]);
});
