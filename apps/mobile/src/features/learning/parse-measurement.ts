import { MAX_MEASUREMENT_VALUE, measurementSchema } from '@kids-stem/domain';

export type MeasurementResult = { ok: true; value: number } | { ok: false; errorText: string };

const DECIMALS_BY_FRACTION = { '¼': '.25', '½': '.5', '¾': '.75' };
const THOUSANDS_SEPARATOR = /^([1-9]\d{0,2})[, ](\d{3})(?!\d)/;
const NUMBER_WITH_UNIT = /^(\d+\.?\d*|\.\d+) ?([a-z][a-z ]*)?$/;

/** Parses a typed number such as "12", "1,5", "2½", "1,200" or "12 cm", where `unit` is "cm". */
export function parseMeasurement(text: string, unit: string): MeasurementResult {
  const normalizedText = Object.entries(DECIMALS_BY_FRACTION)
    .reduce(
      (result, [fraction, decimals]) => result.replace(new RegExp(` ?${fraction}`), decimals),
      text,
    )
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(THOUSANDS_SEPARATOR, '$1$2')
    .replace(',', '.');

  const [, digits, typedUnit = ''] = NUMBER_WITH_UNIT.exec(normalizedText) ?? [];
  if (digits === undefined || !unit.toLowerCase().startsWith(typedUnit)) {
    return { ok: false, errorText: `Type just the number of ${unit}, like 12` };
  }
  const value = measurementSchema.safeParse(Number(digits));
  return value.success
    ? { ok: true, value: value.data }
    : { ok: false, errorText: `Pick a number up to ${MAX_MEASUREMENT_VALUE}` };
}
