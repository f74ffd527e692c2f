// The columns of each import, for `readTable`. A `headerPattern` is tested against the header's
// letters and digits in lower case, without accents. `labels` are the template's headers.
import { NOTE_LENGTH } from '@tenlo/domain/backOffice';
import { parseImeiCell, parseTac } from '@tenlo/domain/csvImport';
import { LIMITS } from '@tenlo/domain/limits';
import { isValidText, normalizeText } from '@tenlo/domain/text';

export const MODEL_COLUMNS = [
  {
    name: 'tac',
    labels: { en: 'TAC', es: 'TAC' },
    headerPattern: /^((codigo|numero(de)?)?tacs?(code|number)?\d*|typeallocationcode)$/,
    isRepeatable: true,
    parseCell: parseTac,
  },
  {
    ...createTextColumn('brand', LIMITS.nameLength),
    labels: { en: 'Brand', es: 'Marca' },
    headerPattern: /^(brand(name)?|make|manufacturer|marca|fabricante)$/,
  },
  {
    ...createTextColumn('model', LIMITS.nameLength),
    labels: { en: 'Model', es: 'Modelo' },
    headerPattern: /^(model(name)?|(nombredel)?modelo)$/,
  },
];

export const BLOCKLIST_COLUMNS = [
  {
    name: 'imei',
    labels: { en: 'IMEI', es: 'IMEI' },
    headerPattern: /^((numero|num|nro|no?|codigo)(de)?)?imeis?(number|no|sim|slot|ranura)?\d?$/,
    isRepeatable: true,
    parseCell: parseImeiCell,
  },
  {
    ...createTextColumn('note', NOTE_LENGTH),
    labels: { en: 'Note', es: 'Nota' },
    headerPattern: /^(not[ea]s?|reason|comments?|motivo|razon|comentarios?|observacion(es)?)$/,
    isOptional: true,
  },
  // Under an empty header or another that mentions IMEI, an IMEI is neither blocked nor skipped:
  // "Secondary IMEI" belongs on the list, and "Replacement IMEI" does not.
  {
    name: 'otherImei',
    headerPattern: /imei|^$/,
    isOptional: true,
    isRepeatable: true,
    parseCell: (text) =>
      parseImeiCell(text).error === 'invalid_imei' ? {} : { error: 'ambiguous_column' },
  },
];

function createTextColumn(name, maxLength) {
  const parseCell = (text) =>
    isValidText(text, maxLength) ? { [name]: normalizeText(text) } : { error: 'too_long' };
  return { name, parseCell };
}
