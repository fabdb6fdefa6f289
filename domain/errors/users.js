export const userErrors = {
  role_does_not_fit: [400, 'A {{kind}} has no {{role}} role.'],
  last_admin: [409, 'An organisation needs an admin. Make someone else an admin first.'],
  no_role_left: [409, 'Someone else has just changed these roles, and none would be left. Open this page again.'],
  already_member: [409, '{{email}} is already a user. Change their roles under Users.'],
  member_deactivated: [409, '{{email}} is deactivated. Reactivate them under Users.'],
  already_invited_to_join: [409, '{{email}} already has an open invitation. You can send it again under Users.'],
  too_many_invitation_mails: [429, '{{email}} has had {{limit}} invitations from you in an hour. Try again later.'],
  invitation_not_mailed: [
    503,
    'The mail to {{email}} could not be sent. Check the address, or try again in a few minutes.',
  ],
};
