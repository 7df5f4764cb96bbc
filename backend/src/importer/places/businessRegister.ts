import { decimal } from '@licol/domain/common/fields';
import { toLatLng } from '@licol/domain/common/geo';
import { categoriesOfBusiness, mayServeRiders, mayWorkFromHome } from '@licol/domain/places/businessRules';
import { hasEquineEvidence } from '@licol/domain/places/placeRules';
import { roundDegrees } from '@licol/domain/rides/shape';
import { compact, mapValues } from 'es-toolkit';
import type { PlaceRecord } from '../../models/placeRecords';
import { townCentre } from '../../places/townCentre';
import { fromLambert93, isLambert93 } from '../../utils/lambert93';
import { faultAt, readRows, type Row } from '../csv/readRows';
import { addressOf, fiveDigits, registerText } from './registerText';

/** SIRENE's establishments. Insee's stock file lacks the columns of the legal unit, and so most names. */
export const REGISTER_LAYOUT = {
  headings: {
    siret: ['siret'],
    code: ['activitePrincipaleEtablissement', 'activitePrincipaleNAF25Etablissement'],
    state: ['etatAdministratifEtablissement'],
    unitState: ['etatAdministratifUniteLegale'],
    diffusion: ['statutDiffusionEtablissement'],
    unitDiffusion: ['statutDiffusionUniteLegale'],
    legalForm: ['categorieJuridiqueUniteLegale'],
    sign: ['enseigne1Etablissement'],
    secondSign: ['enseigne2Etablissement'],
    tradeName: ['denominationUsuelleEtablissement'],
    unitTradeName: ['denominationUsuelle1UniteLegale'],
    company: ['denominationUniteLegale'],
    firstName: ['prenom1UniteLegale'],
    usualFirstName: ['prenomUsuelUniteLegale'],
    surname: ['nomUniteLegale'],
    usualSurname: ['nomUsageUniteLegale'],
    number: ['numeroVoieEtablissement'],
    numberSuffix: ['indiceRepetitionEtablissement'],
    streetKind: ['typeVoieEtablissement'],
    street: ['libelleVoieEtablissement'],
    postcode: ['codePostalEtablissement'],
    town: ['libelleCommuneEtablissement'],
    townCode: ['codeCommuneEtablissement'],
    east: ['coordonneeLambertAbscisseEtablissement'],
    north: ['coordonneeLambertOrdonneeEtablissement'],
  },
  required: ['siret', 'code', 'state', 'diffusion', 'east', 'north'],
  maxRows: 100_000_000,
} as const;

const SOLE_TRADER = '1000';
const THOUSANDS_MARKS = /[.,](?=\d{3}[.,])/g;
const metres = decimal(0, 1e7);

/** The place, or why it is left out. */
function placeOf({ line, cells }: Row<keyof typeof REGISTER_LAYOUT.headings>): PlaceRecord | string {
  if (!mayServeRiders(cells.code)) return 'as other trades';
  if (!/^AA?$/i.test(cells.state + cells.unitState) || !cells.state) return 'as closed';
  if (!/^OO?$/i.test(cells.diffusion + cells.unitDiffusion) || !cells.diffusion)
    return 'as not for diffusion';

  const person = `${cells.usualFirstName || cells.firstName} ${cells.usualSurname || cells.surname}`;
  const names = compact(
    [cells.sign, cells.tradeName, cells.unitTradeName, cells.company, cells.secondSign, person].map((each) =>
      registerText(each),
    ),
  );
  const categories = categoriesOfBusiness(cells.code, names);
  if (categories.length === 0) return 'as other trades';

  const point = [cells.east, cells.north].map(
    (cell) => metres.safeParse(cell.replace(THOUSANDS_MARKS, '')).data ?? 0,
  ) as [number, number];
  if (!isLambert93(point)) return 'with no position on the mainland';
  const siret = cells.siret.replace(/\s/g, '');
  if (!/^\d{9,14}$/.test(siret))
    throw faultAt(line, 'The siret is not 14 digits. A spreadsheet may have rounded it.');

  const position = mapValues(toLatLng(fromLambert93(point)), roundDegrees);
  const isCompany = !!cells.company && cells.legalForm !== SOLE_TRADER;
  const townOnly = mayWorkFromHome(categories, names, isCompany);
  if (townOnly && names.length === 0) return 'with no name';
  const town = registerText(cells.town);
  const street = registerText(cells.number, cells.numberSuffix, cells.streetKind, cells.street);
  return {
    sourceId: `sirene/${siret.padStart(14, '0')}`,
    categories,
    name: names[0] ?? null,
    ...(townOnly ? townCentre(fiveDigits(cells.townCode), position) : position),
    townOnly,
    address: townOnly ? null : addressOf(street, cells.postcode, town),
    town,
    phone: null,
    equine: !categories.includes('vet') || names.some((name) => hasEquineEvidence({ name })),
  };
}

export async function* readBusinessRegister(file: string) {
  for await (const rows of readRows(file, REGISTER_LAYOUT)) yield rows.map(placeOf);
}
