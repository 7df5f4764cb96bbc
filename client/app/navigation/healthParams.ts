export type HealthParams = {
  NotificationSettings: undefined;
  Doses: { horseId?: string } | undefined;
  Treatments: { horseId: string };
  Treatment: { treatmentId: string };
  TreatmentForm: { horseId: string; treatmentId?: string };
  Vaccinations: { horseId: string };
  CompetitionForm: { horseId: string };
};
