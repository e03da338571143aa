import type { FeatureFunctions } from './core';

const features: FeatureFunctions[] = [];

export const callables = features.flatMap((feature) => feature.callables ?? []);
export const triggers = features.flatMap((feature) => feature.triggers ?? []);
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
