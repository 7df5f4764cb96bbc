import { toPosition, type LatLng } from '@licol/domain/common/geo';
import { toLambert93 } from '../../backend/src/utils/lambert93';

/** An invented business, as a row of SIRENE. */
export function sampleBusiness(number: number, code: string, name: string, at: LatLng, more = {}) {
  const [east, north] = toLambert93(toPosition(at));
  return {
    siret: String(number).padStart(14, '0'),
    statutDiffusionEtablissement: 'O',
    statutDiffusionUniteLegale: 'O',
    etatAdministratifEtablissement: 'A',
    etatAdministratifUniteLegale: 'A',
    categorieJuridiqueUniteLegale: '5499',
    denominationUniteLegale: name,
    prenom1UniteLegale: '',
    nomUniteLegale: '',
    enseigne1Etablissement: '',
    numeroVoieEtablissement: '3',
    typeVoieEtablissement: 'RUE',
    libelleVoieEtablissement: 'DES PRES',
    codePostalEtablissement: '22300',
    libelleCommuneEtablissement: 'LANNION',
    codeCommuneEtablissement: '22113',
    coordonneeLambertAbscisseEtablissement: east,
    coordonneeLambertOrdonneeEtablissement: north,
    activitePrincipaleEtablissement: code,
    ...more,
  };
}
