import { ENTRY_FIELDS, type EntryField } from '@loadcall/shared/constants/roster';
import { foldText } from '@loadcall/shared/text/normalize';

/** The field of each column of a sheet, or null for a column that is not imported. */
export type ColumnFields = (EntryField | null)[];

/** In order of preference, for a sheet that has several of a field's headings. */
const HEADINGS: Record<EntryField, string> = {
  name: 'full name,athlete,athlete name,competitor,competitor name,participant,participant name,jumper,jumper name,entrant,name and surname,name,nom,nombre,nome,naam,namn,nama,név,الاسم,성명,이름,姓名',
  firstName:
    'first name,first names,given name,given names,forename,first,vorname,prénom,voornaam,förnamn,jméno,meno,imię,ime,prenume,ad,имя,ім’я,име,όνομα',
  lastName:
    'last name,surname,family name,last,nachname,familienname,nom de famille,apellido,apellidos,cognome,sobrenome,apelido,achternaam,efternamn,příjmení,priezvisko,nazwisko,priimek,prezime,nume,soyad,фамилия,прізвище,επώνυμο',
  bib: 'bib,bib number,bib no,bib nr,start number,starting number,start no,start nr,competitor number,competitor no,startnummer,dossard,dorsal,pettorale,startovní číslo,number,no,nr',
  delegation:
    'delegation,nation,country,country code,noc,nac,nat,nationality,land,pays,país,nazione,paese,země,kraj,država,ország,ülke,страна,країна,الدولة,국가,国家,club',
  gender: 'gender,sex,m/f,m/w,geschlecht,sexe,sexo,sesso,pohlaví,płeć,spol,пол',
  class: 'class,classes,age class,age group,age category,klasse,classe,clase',
  team: 'team,team name,squad,mannschaft,équipe,equipo,equipa,squadra,tým,drużyna,ekipa,команда',
  category: 'category,team category,kategorie,catégorie,categoría,kategoria,kategorija',
  sport: 'sport,sports,sportart,deporte,esporte',
};

/** Ignores case, accents, punctuation and a remark in parentheses, as in "Gender (M/F)". */
function getHeadingKey(heading: string): string {
  return foldText(heading)
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const FIELD_HEADING_KEYS = ENTRY_FIELDS.map((field) => ({
  field,
  keys: HEADINGS[field].split(',').map(getHeadingKey),
}));

/** Resolves the headings whose meaning depends on the sheet's other columns. */
function resolveField(field: EntryField | null, fields: ColumnFields): EntryField | null {
  if (field === 'category' && !fields.includes('team')) return 'class';
  if (field !== 'name') return field;
  if (fields.includes('firstName')) return fields.includes('lastName') ? null : 'lastName';
  return fields.includes('lastName') ? 'firstName' : 'name';
}

export function matchHeadings(headings: string[]): ColumnFields {
  const headingKeys = headings.map(getHeadingKey);
  const fields: ColumnFields = headings.map(() => null);
  const hasFullName = headingKeys.includes('fullname');
  for (const { field, keys } of FIELD_HEADING_KEYS) {
    if (hasFullName && (field === 'firstName' || field === 'lastName')) continue;
    const matchedKey = keys.find((key) => headingKeys.includes(key));
    if (matchedKey) fields[headingKeys.indexOf(matchedKey)] = field;
  }
  return fields.map((field) => resolveField(field, fields));
}
