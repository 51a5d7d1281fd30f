import type { ListingField } from './headers';
import { type Carried, firstKnown, type ListingRecord } from './record';
import { oneLine } from './values';

/** The agents and offices on the two sides of a listing. */
const ROLES = [
  ['listAgentId', 'agent', 'ListAgentMlsId', 'ListAgentFullName'],
  ['listOfficeId', 'office', 'ListOfficeMlsId', 'ListOfficeName'],
  ['coListAgentId', 'agent', 'CoListAgentMlsId', 'CoListAgentFullName'],
  ['coListOfficeId', 'office', 'CoListOfficeMlsId', 'CoListOfficeName'],
  ['buyerAgentId', 'agent', 'BuyerAgentMlsId', 'BuyerAgentFullName'],
  ['buyerOfficeId', 'office', 'BuyerOfficeMlsId', 'BuyerOfficeName'],
  ['coBuyerAgentId', 'agent', 'CoBuyerAgentMlsId', 'CoBuyerAgentFullName'],
  ['coBuyerOfficeId', 'office', 'CoBuyerOfficeMlsId', 'CoBuyerOfficeName'],
] as const satisfies [string, string, ListingField, ListingField][];

export interface Party {
  column: (typeof ROLES)[number][0];
  kind: 'agent' | 'office';
  id: Carried<string>;
  name: Carried<string>;
}

/** A column called List Agent holds a name in one MLS, an id in another and `Name (id)` in a third. */
const ID_ALONE = /^[a-z]*\d{2}[\w.-]*$/i;
const NAME_AND_ID = /^(.+?) ?(?:\((?:ID:? ?)?([\w.-]*\d[\w.-]*)\)|\/ ([\w.-]*\d[\w.-]*))$/i;

const PHONE = /\s*\(?\b\d{3}\)?[-. ]+\d{3}[-. ]\d{4}\)?$/;
/** With no id to mark it as a placeholder, such a name would top every ranking. */
const NOBODY = /^(non|no|out of)[- ]?(member|mls|subscrib|area|agent\b|office\b)|^unrepresented|^none$/i;

function splitName(text: Carried<string>) {
  if (!text) return { name: text };
  if (ID_ALONE.test(text)) return { id: text };
  const [, name = text, inBrackets, afterSlash] = NAME_AND_ID.exec(text) ?? [];
  return { name, id: inBrackets ?? afterSlash };
}

export const readParties = (record: ListingRecord): Party[] =>
  ROLES.map(([column, kind, idField, nameField]) => {
    const written = splitName(record.read(nameField, (text) => oneLine(text).replace(PHONE, '') || null));
    const id = firstKnown(record.text(idField), written.id);
    return { column, kind, id, name: !id && written.name && NOBODY.test(written.name) ? null : written.name };
  });
