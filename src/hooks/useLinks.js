import { FOR_FORM, useRead } from './useRead';
import { useWrite } from './useWrite';

const INLINE = { inline: true };

/** How to enter an organisation in order to accept the invitation `id` for it. */
export const toAccept = (id) => ({ role: 'admin', landOn: `/settings/invitations/${encodeURIComponent(id)}` });

export const useLinks = () => useRead('/links');

export const useLink = (id) => useRead(`/links/${id}`);

export const useReceivedInvitations = () => useRead('/link-invitations');

export const useReceivedInvitation = (id) => useRead(`/link-invitations/${encodeURIComponent(id)}`);

/** This side's terms and what it can choose from: of a link, a received invitation or, with no id, a new one. */
export const useLinkTerms = (id) => useRead('/link-terms', { id }, { ...FOR_FORM, staleTime: 'static' });

export const useInvite = () => useWrite((api, invitation) => api.post('/links', invitation), INLINE);

export const useAccept = (id) => useWrite((api, terms) => api.post(`/link-invitations/${id}/accept`, terms), INLINE);

export const useDecline = (id) => useWrite((api) => api.post(`/link-invitations/${id}/decline`), INLINE);

/** `part` is 'skus', 'handover', 'sharing' or 'matches'. */
export const useChangeTerms = (id, part) => useWrite((api, terms) => api.put(`/links/${id}/${part}`, terms), INLINE);

/** Takes 'resend', 'withdraw' or 'end'. */
export const useLinkAction = (id) => useWrite((api, action) => api.post(`/links/${id}/${action}`));
