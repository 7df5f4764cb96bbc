/** How a notice reached a linked contact. */
export type Delivery = 'delivered' | 'emailed' | 'failed';

export interface ContactDelivery {
  contactId: string;
  status: Delivery;
}

export interface Push {
  title: string;
  body: string;
  link: string;
}

export type NoticeKind = 'fall' | 'late' | 'all_clear' | 'share';

/** A push as it waits in the contact's inbox. */
export interface SafetyNotice extends Push {
  id: string;
  kind: NoticeKind;
}

/** All that a phone can know of an SMS. It is `waiting` until the app is in front. */
export type ComposerState = 'waiting' | 'opened' | 'failed';
export type ContactStatus = Delivery | 'composerOpened' | 'waiting' | 'retrying';

/** `sentTo` is null while the server has yet to say whom it reached. */
export function contactStatus(
  contactId: string,
  sentTo: readonly ContactDelivery[] | null,
  composer: ComposerState,
): ContactStatus {
  const delivery = sentTo?.find((each) => each.contactId === contactId)?.status ?? 'failed';
  if (delivery !== 'failed') return delivery;
  if (composer === 'opened') return 'composerOpened';
  return sentTo && composer === 'failed' ? 'failed' : 'waiting';
}

export const wasReached = (status: ContactStatus) => status === 'delivered' || status === 'emailed';
