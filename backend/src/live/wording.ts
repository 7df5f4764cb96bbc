import { bilingual } from '@licol/domain/common/language';
import type { Alert, AlertKind } from '@licol/domain/safety/alert';
import { formatCoordinates, EMERGENCY_NUMBER } from '@licol/domain/safety/rescue';
import { DateTime } from 'luxon';

/** A notice in both languages, given the rider's name. */
export type Wording = (rider: string) => { title: string; body: string };

const CALL_THEM = `Call them. If there is no answer, call ${EMERGENCY_NUMBER}.`;
const APPELEZ = `Appelez son téléphone. Sans réponse, appelez le ${EMERGENCY_NUMBER}.`;

function spell(instant: string, zone: string) {
  const at = DateTime.fromISO(instant, { zone });
  const day = (locale: string) => at.toFormat('d MMMM', { locale });
  const time = at.toFormat("HH:mm '(UTC'Z')'");
  return { en: `on ${day('en')} at ${time}`, fr: `le ${day('fr')} à ${time}` };
}

function fallWording(alert: Alert): Wording {
  const when = spell(alert.detectedAt, alert.zone);
  const place = formatCoordinates(alert);
  return (rider) => ({
    title: bilingual(`${rider} may have fallen`, `${rider} a peut-être fait une chute`),
    body: bilingual(
      `Fall detected ${when.en}. Position: ${place ?? 'unknown'}. ${CALL_THEM}`,
      `Chute détectée ${when.fr}. Position\u00a0: ${place ?? 'inconnue'}. ${APPELEZ}`,
    ),
  });
}

function lateWording(alert: Alert): Wording {
  const { zone, routeTitle } = alert;
  const [due, seen] = [spell(alert.backBy!, zone), spell(alert.detectedAt, zone)];
  const place = formatCoordinates(alert);
  const sentences = (...parts: (string | null)[]) => parts.filter(Boolean).join(' ');
  return (rider) => ({
    title: bilingual(`${rider} is late back from a ride`, `${rider} est en retard au retour de sa balade`),
    body: bilingual(
      sentences(
        `They planned to be back ${due.en}, and may only be out of signal.`,
        `Last position: ${place ? `${place}, ${seen.en}` : 'unknown'}.`,
        routeTitle && `Planned route: ${routeTitle}.`,
        CALL_THEM,
      ),
      sentences(
        `Son retour était prévu ${due.fr}. Ce n’est peut-être qu’un manque de réseau.`,
        `Dernière position\u00a0: ${place ? `${place}, ${seen.fr}` : 'inconnue'}.`,
        routeTitle && `Parcours prévu\u00a0: ${routeTitle}.`,
        APPELEZ,
      ),
    ),
  });
}

export const alertWording = (alert: Alert) => (alert.kind === 'fall' ? fallWording : lateWording)(alert);

export const allClearWording =
  (kind: AlertKind): Wording =>
  (rider) => ({
    title: bilingual(`${rider} is OK`, `${rider} va bien`),
    body:
      kind === 'fall'
        ? bilingual(`${rider} has cancelled the fall alert.`, `${rider} a annulé l’alerte de chute.`)
        : bilingual(
            `${rider} was late, and has now given the all-clear.`,
            `${rider} était en retard, et vient de lever l’alerte.`,
          ),
  });

export const shareWording: Wording = (rider) => ({
  title: bilingual(`${rider} is sharing a ride`, `${rider} partage sa balade`),
  body: bilingual('Follow it live on the map.', 'Suivez-la en direct sur la carte.'),
});
