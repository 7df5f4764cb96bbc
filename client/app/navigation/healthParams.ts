import type { TreatmentFormParams } from '../../hooks/health/useTreatmentForm';

export type HealthParams = {
  NotificationSettings: undefined;
  Doses: { horseId?: string; day?: string } | undefined;
  Treatments: { horseId: string };
  Treatment: { treatmentId: string };
  TreatmentForm: TreatmentFormParams;
  DoseForm: { treatmentId: string };
  StockForm: { treatmentId: string };
  Rations: { horseId: string };
  RationForm: { horseId: string; rationId?: string };
  YardSheet: { horseId?: string };
  Vaccinations: { horseId: string };
  CompetitionForm: { horseId: string };
};
