import { createDevContext } from '../backend/create-dev-context';
import { seedClinic } from '../seed';

const context = createDevContext();
void seedClinic(context).then(() => context.firestore.terminate());
