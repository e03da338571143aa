import { SECRET_NAME } from './core/settings';
import { createFunctions } from './create-functions';
import { createProductionContext } from './create-production-context';

// The Functions runtime discovers functions as the properties of a CommonJS module.
module.exports = createFunctions({
  createContext: createProductionContext,
  secrets: [SECRET_NAME],
});
