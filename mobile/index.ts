import { createPhoneDependencies } from '@/bootstrap/create-phone-dependencies';
import { registerPatientApp } from '@/bootstrap/register-patient-app';
import { buildSettings } from '@/constants/settings';

registerPatientApp(createPhoneDependencies(buildSettings).dependencies);
