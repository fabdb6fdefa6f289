export const linkErrors = {
  already_invited: [409, '{{email}} already has an open invitation from you. You can send it again from Settings.'],
  already_linked: [409, 'You are already linked with {{name}}.'],
  link_needs_kind: [409, 'This invitation is for a {{kind}}. Switch to such an organisation to accept it.'],
  link_needs_currency: [409, '{{name}} works in {{theirs}} and you work in {{ours}}. A link needs one currency.'],
  already_continued: [409, 'Another link or invitation already continues {{name}}.'],
  name_merged: [409, '{{name}} is merged into {{into}}. Separate it first, or choose another name.'],
  invitation_just_sent: [429, 'This invitation was just sent. You can send it again after {{minutes}} minutes.'],
  too_many_invitations: [429, 'The limit is {{limit}} invitations an hour. Try again later.'],
};
