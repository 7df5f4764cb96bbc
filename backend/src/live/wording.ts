import { bilingual } from '@licol/domain/common/language';
import { formatCoordinates, EMERGENCY_NUMBER } from '@licol/domain/safety/rescue';
import { DateTime } from 'luxon';
import type { StoredAlert } from '../models/fallAlerts';

/** A notice in both languages, given the rider's name. */
export type Wording = (rider: string) => { title: string; body: string };

export const fallWording =
  (alert: StoredAlert): Wording =>
  (rider) => {
    const at = DateTime.fromISO(alert.detectedAt, { zone: alert.zone });
    const day = (locale: string) => at.toFormat('d MMMM', { locale });
    const time = at.toFormat("HH:mm '(UTC'Z')'");
    const place = formatCoordinates(alert);
    return {
      title: bilingual(`${rider} may have fallen`, `${rider} a peut-être fait une chute`),
      body: bilingual(
        `Fall detected on ${day('en')} at ${time}. Position: ${place ?? 'unknown'}. Call them. If there is no answer, call ${EMERGENCY_NUMBER}.`,
        `Chute détectée le ${day('fr')} à ${time}. Position\u00a0: ${place ?? 'inconnue'}. Appelez son téléphone. Sans réponse, appelez le ${EMERGENCY_NUMBER}.`,
      ),
    };
  };

export const allClearWording: Wording = (rider) => ({
  title: bilingual(`${rider} is OK`, `${rider} va bien`),
  body: bilingual(`${rider} has cancelled the fall alert.`, `${rider} a annulé l’alerte de chute.`),
});

export const shareWording: Wording = (rider) => ({
  title: bilingual(`${rider} is sharing a ride`, `${rider} partage sa balade`),
  body: bilingual('Follow it live on the map.', 'Suivez-la en direct sur la carte.'),
});
