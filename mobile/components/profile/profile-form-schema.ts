import type { Patient } from '@seaglass/domain/patient';
import { userProfileSchema } from '@seaglass/domain/user';
import { z } from 'zod/v3';

/** An emergency contact with both fields blank means none. One blank field is an error. */
export const profileFormSchema = z
  .object({
    displayName: z.string(),
    pronouns: z.string(),
    timezone: z.string(),
    phone: z.string(),
    emergencyContact: z.object({ name: z.string(), phone: z.string() }),
  })
  .transform(({ emergencyContact, ...values }): z.input<typeof userProfileSchema> => {
    const isBlank = `${emergencyContact.name}${emergencyContact.phone}`.trim() === '';
    return { ...values, emergencyContact: isBlank ? null : emergencyContact };
  })
  .pipe(userProfileSchema);

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function getProfileFormValues(patient: Patient): ProfileFormValues {
  return {
    displayName: patient.displayName,
    pronouns: patient.pronouns ?? '',
    timezone: patient.timezone,
    phone: patient.phone ?? '',
    emergencyContact: patient.emergencyContact ?? { name: '', phone: '' },
  };
}
