export type SharingParams = {
  Activity: { horseId?: string } | undefined;
  CareLink: { linkId: string };
  CareLinkForm: { horseId: string };
  HandOver: { horseId: string };
  HorseReminders: { horseId: string };
  Invite: { horseId: string };
  Member: { memberId: string };
  People: { horseId: string };
};
