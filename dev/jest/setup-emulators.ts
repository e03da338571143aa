import { emulatorEnvironment } from '../emulator-environment';

Object.assign(process.env, emulatorEnvironment);
