import { getErrorMessage } from '@seaglass/domain/core';
import { useStore } from 'zustand';
import type { HealthSource } from '@/adapters/health-source';
import { useToast } from '@/components/ui/Toast';
import { usePatientStores } from '@/hooks/use-patient';
import type { HealthLinkState } from '@/stores/health-link-state';
import type { HealthStore } from '@/stores/health-store';

interface HealthLink extends HealthLinkState {
  health: HealthStore;
  healthSource: HealthSource;
  showError(error: unknown): void;
}

export function useHealthLink(): HealthLink {
  const { health, dependencies } = usePatientStores();
  const showToast = useToast();
  return {
    ...useStore(health.link),
    health,
    healthSource: dependencies.healthSource,
    showError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  };
}
