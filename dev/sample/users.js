import { DAY_MS } from '../../domain/calendar.js';
import { deactivateUser, recordJoinInvitation } from '../../server/features/users/service.js';
import { addMember } from './actors.js';

// An invitation is [name, role, days since it was sent].
const PEOPLE = {
  'Brightwell Drinks': {
    invited: [['hana.sato', 'analyst', 2]],
    left: ['george.bell', 'analyst'],
  },
  'Northgate Distribution': {
    invited: [
      ['noah.fraser', 'agent', 1],
      ['imogen.walsh', 'supervisor', 20],
    ],
    left: ['colin.reid', 'supervisor'],
  },
};

/** Gives some sample organisations invitations that wait or have expired, and a colleague who has left. */
export async function addComersAndLeavers({ db, now }, admin) {
  const people = PEOPLE[admin.actor.org.name];
  if (!people) return;
  const emailOf = (name) => admin.actor.email.replace(/.*@/, `${name}@`);

  const leaver = await db.write(() => {
    for (const [name, role, days] of people.invited) {
      recordJoinInvitation({ ...admin, now: new Date(now - days * DAY_MS) }, { email: emailOf(name), roles: [role] });
    }
    const [name, role] = people.left;
    return addMember(admin, { email: emailOf(name), role });
  });
  await deactivateUser(admin, { id: leaver.actor.personId });
}
