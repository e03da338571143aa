import { ports, projectId } from './ports';

export const urls = {
  patient: `http://patient.localhost:${ports.metro}`,
  portal: `http://portal.localhost:${ports.metro}`,
  console: `http://127.0.0.1:${ports.console}`,
  functions: `http://127.0.0.1:${ports.functions}/${projectId}/us-central1`,
  firestore: `http://127.0.0.1:${ports.firestore}`,
  hub: `http://127.0.0.1:${ports.hub}`,
};
