import {
  inferStopConditions,
  suggestToyType,
  type RescueDecision,
  type RescueToyRequest,
  type ToyTemplate,
  type UpdateToyRescueRequest,
} from '@kids-stem/domain';
import { ApiError } from '../http/api-error';
import type { ToyRescueRow } from './rescue-repository';

type SafetyState = Pick<ToyRescueRow, 'isHazardChecked' | 'stopConditions'>;

export function isDisassemblyAllowed({ isHazardChecked, stopConditions }: SafetyState): boolean {
  return isHazardChecked && stopConditions.length === 0;
}

/** Under a stop condition, `repair` means professional repair. */
function isDecisionAllowed(state: SafetyState, decision: RescueDecision): boolean {
  return decision !== 'reuse' || isDisassemblyAllowed(state);
}

function createRefusalError({ stopConditions }: SafetyState, fieldDescription: string): ApiError {
  return stopConditions.length > 0
    ? new ApiError(
        'rescue_stopped',
        `${fieldDescription} is not allowed with stopConditions ${stopConditions.join(', ')}`,
      )
    : new ApiError('hazard_check_required', `${fieldDescription} requires a hazardCheck`);
}

/**
 * Stop conditions only accumulate. A hazard check covers the hazards of one toy type, so another
 * `toyType` needs a new check.
 */
export function applyRescueRequest(
  storedRow: ToyRescueRow | undefined,
  { id, toyName, imageKey, toyType: requestedToyType, hazardCheck }: RescueToyRequest,
  now: Date,
): ToyRescueRow {
  const toyType =
    requestedToyType ??
    (storedRow?.toyName === toyName ? storedRow.toyType : suggestToyType(toyName));
  const rowOfSameType = storedRow?.toyType === toyType ? storedRow : undefined;

  const safetyState = {
    isHazardChecked: Boolean(hazardCheck ?? rowOfSameType?.isHazardChecked),
    stopConditions: [
      ...new Set([
        ...(storedRow?.stopConditions ?? []),
        ...(hazardCheck?.stopConditions ?? []),
        ...inferStopConditions(toyName),
      ]),
    ],
  };
  const previousDecision = rowOfSameType?.decision ?? 'undecided';
  return {
    id,
    toyName,
    toyType,
    imageKey,
    ...safetyState,
    symptom: isDisassemblyAllowed(safetyState) ? (rowOfSameType?.symptom ?? null) : null,
    decision: isDecisionAllowed(safetyState, previousDecision) ? previousDecision : 'undecided',
    createdAt: storedRow?.createdAt ?? now.toISOString(),
  };
}

export function applyRescueUpdate(
  row: ToyRescueRow,
  { symptom, decision: requestedDecision }: UpdateToyRescueRequest,
  template: ToyTemplate,
): ToyRescueRow {
  const decision = requestedDecision ?? row.decision;
  if (!isDecisionAllowed(row, decision)) throw createRefusalError(row, `decision ${decision}`);
  if (symptom && !isDisassemblyAllowed(row)) throw createRefusalError(row, 'symptom');
  if (symptom && !template.symptoms.some(({ id }) => id === symptom)) {
    throw new ApiError(
      'invalid_request',
      `symptom must be a symptom id of toyType ${row.toyType}, received ${symptom}`,
    );
  }
  return { ...row, decision, symptom: symptom === undefined ? row.symptom : symptom };
}
