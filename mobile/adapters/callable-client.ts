import { AppError, type AppErrorDetails, type Contract, parseInput } from '@seaglass/domain/core';
import { type Functions, type FunctionsError, httpsCallable } from 'firebase/functions';

import type { CallFunction } from './server-client';

/** Attaches the text that `contract` defines for `reason`. */
function createContractError(
  contract: Contract,
  reason: string,
  details: AppErrorDetails = {}
): AppError {
  return new AppError(reason, `${contract.name} failed with reason ${reason}`, {
    field: details.field,
    userMessage: details.userMessage ?? contract.errorMessages?.[reason],
  });
}

export function createCallFunction(functions: Functions): CallFunction {
  return async (contract, input) => {
    parseInput(contract.input, input);
    // The SDK would send an undefined property as null, which the contract treats differently.
    const data: unknown = JSON.parse(JSON.stringify(input));
    try {
      return (await httpsCallable(functions, contract.name)(data)).data;
    } catch (error) {
      // Only a handler's refusal has a reason. The SDK reports a network failure without details.
      const details = (error as FunctionsError).details as
        (AppErrorDetails & { reason: string }) | undefined;
      throw createContractError(contract, details?.reason ?? 'unavailable', details);
    }
  };
}
