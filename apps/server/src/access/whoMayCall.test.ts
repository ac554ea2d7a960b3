import { describeCall, endpoints, featureKeys, pathFields, staffRoles } from '@pesantren/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSchool } from '../../test';

const HEADING = `# Who gets past each endpoint's access rule, and the [feature] that switches it off.
# On a path with :studentId, "guardian", "student" and "teacher" mean that student's own,
# and "otherGuardian", "otherStudent" and "otherTeacher" anyone else's.
# Handlers narrow this further, to the caller's own records and students.
# To rewrite it from the server: npm run update-access-table. Then read the diff.
`;

const names = Object.keys(endpoints).sort();
const namesStudent = (name) => endpoints[name].path.includes(':studentId');

let school, student;
/** Access tokens. The strangers have nothing to do with `student`. */
let callers, strangers;
/** For each endpoint and caller, the code of the refusal, or undefined if they were let in. */
const refusals = {};

/** The body is not JSON and the query has an unknown field, so a call that is let in changes nothing. */
async function knock(name, accessToken) {
  const input = Object.fromEntries(
    pathFields(endpoints[name]).map((field) => [field, field === 'studentId' ? student.id : 'x']),
  );
  const response = await school.app.inject({
    method: endpoints[name].method,
    url: `${describeCall(name, input).url}?knock=1`,
    headers: {
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: '{',
  });
  const { code } = response.json();
  return ['bad_request', 'invalid_input'].includes(code) ? undefined : code;
}

beforeAll(async () => {
  school = await startSchool();
  student = await school.addStudent();
  const other = await school.addStudent({ class: 'IX-B' });
  const tokenOf = async (fields) => (await school.addUser(fields)).accessToken;
  const { phone } = await school.addUser({ roles: ['admin'] });

  callers = {
    anonymous: undefined,
    beforePin: (await school.verifyPhone(phone)).accessToken,
    applicant: await tokenOf(),
    guardian: await tokenOf({ children: [student] }),
    student: await tokenOf({ studentId: student.id }),
  };
  for (const role of staffRoles) callers[role] = await tokenOf({ roles: [role], teaches: [student.class] });
  strangers = {
    applicant: callers.applicant,
    otherGuardian: await tokenOf({ children: [other] }),
    otherStudent: await tokenOf({ studentId: other.id }),
    otherTeacher: await tokenOf({ roles: ['teacher'], teaches: [other.class] }),
  };

  for (const name of names) {
    refusals[name] = {};
    for (const [who, token] of Object.entries({ ...callers, ...(namesStudent(name) && strangers) }))
      refusals[name][who] = await knock(name, token);
  }
});
afterAll(() => school.close());

function whoIsLetIn(name) {
  const everyone = Object.keys(refusals[name]);
  const refused = everyone.filter((who) => refusals[name][who]);
  const inShort = {
    '': 'ANYONE',
    anonymous: 'any sign-in, BEFORE THE PIN',
    'anonymous,beforePin': 'any sign-in',
  };
  return inShort[refused] ?? everyone.filter((who) => !refused.includes(who)).join(' ');
}

async function featuresByEndpoint() {
  const admin = school.withToken(callers.admin);
  const features = {};
  for (const key of featureKeys) {
    await admin.setFlag({ key, enabled: false });
    for (const name of names)
      if ((await knock(name, callers.admin)) === 'feature_off') features[name] = ` [${key}]`;
    await admin.setFlag({ key, enabled: true });
  }
  return features;
}

test('the server lets in exactly those whom whoMayCall.txt names', async () => {
  const features = await featuresByEndpoint();
  // The columns have fixed widths, so that a new endpoint changes one line.
  const lines = names.map((name) => {
    const { method, path } = endpoints[name];
    return `${name.padEnd(26)} ${method.padEnd(6)} ${path.padEnd(48)} ${whoIsLetIn(name)}${features[name] ?? ''}\n`;
  });
  await expect(`${HEADING}\n${lines.join('')}`).toMatchFileSnapshot('whoMayCall.txt');
});

test("a refusal gives its reason, except that another's student answers like one that does not exist", () => {
  const reasons = { anonymous: 'unauthenticated', beforePin: 'pin_required' };
  const wrong = names.flatMap((name) =>
    Object.entries(refusals[name])
      .filter(([who, code]) => {
        const isStranger = namesStudent(name) && who in strangers;
        return code && code !== (isStranger ? 'not_found' : (reasons[who] ?? 'forbidden'));
      })
      .map(([who, code]) => `${name}, ${who}: ${code}`),
  );
  expect(wrong).toEqual([]);
});
