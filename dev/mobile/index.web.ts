import { startPatientPreview } from './start-patient-preview';
import { startPortal } from './start-portal';

if (window.location.hostname === 'patient.localhost') startPatientPreview();
else startPortal();
