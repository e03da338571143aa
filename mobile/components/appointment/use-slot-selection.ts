import type { AvailabilitySlot } from '@seaglass/domain/availability';
import { getErrorReason } from '@seaglass/domain/core';
import { useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';

const SLOT_ERROR_REASONS = ['slot_taken', 'slot_unavailable', 'time_conflict'];

export interface SlotSelection {
  slot: AvailabilitySlot;
  /** Chosen with the slot, so that a retry after a lost reply books nothing twice. */
  appointmentId: string;
}

interface SlotSelectionState {
  selectedSlot: AvailabilitySlot | null;
  selectSlot(slot: AvailabilitySlot | null): void;
  submit(): void;
  isPending: boolean;
  errorMessage: string | null;
}

/** A failure keeps the selection for a retry, unless the slot itself was refused. */
export function useSlotSelection(
  onSubmit: (selection: SlotSelection) => Promise<void>
): SlotSelectionState {
  const { device } = useApp().dependencies;
  const [selection, setSelection] = useState<SlotSelection | null>(null);
  const { run, isPending, errorMessage, clearError } = useAction(async () => {
    if (!selection) return;
    try {
      await onSubmit(selection);
    } catch (error) {
      if (SLOT_ERROR_REASONS.includes(getErrorReason(error))) setSelection(null);
      throw error;
    }
  });

  return {
    selectedSlot: selection?.slot ?? null,
    selectSlot(slot) {
      if (isPending || slot?.id === selection?.slot.id) return;
      clearError();
      setSelection(slot && { slot, appointmentId: device.createId() });
    },
    submit: () => void run(),
    isPending,
    errorMessage,
  };
}
