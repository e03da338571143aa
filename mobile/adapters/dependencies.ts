import type { Clock } from '@seaglass/domain/core';

import type { AppSettings } from '@/constants/settings-schema';

import type { AuthClient } from './auth-client';
import type { BackgroundTask } from './background-task';
import type { Biometrics } from './biometrics';
import type { CreateCallProvider } from './call/call-provider';
import type { Cipher } from './cipher';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { Dialer } from './dialer';
import type { ExportFiles } from './export-files';
import type { HealthSource } from './health-source';
import type { KeyValueStorage } from './key-value-storage';
import type { LocalNotifications } from './local-notifications';
import type { Network } from './network';
import type { PortalFiles } from './portal-files';
import type { PushGateway } from './push-gateway';
import type { CallFunction, ServerClient } from './server-client';

/** What both the phone app and the portal need, from before sign-in. */
export interface AppDependencies {
  settings: AppSettings;
  clock: Clock;
  network: Network;
  device: Device;
  auth: AuthClient;
  crashReporter: CrashReporter;
  pushGateway: PushGateway;
  call: CallFunction;
  /** Encrypted on the phone. In the portal it is `localStorage` and holds no patient data. */
  storage: KeyValueStorage;
}

/** The adapters whose implementation needs a phone. */
export interface PhoneAdapters {
  dialer: Dialer;
  biometrics: Biometrics;
  exportFiles: ExportFiles;
  healthSource: HealthSource;
  backgroundTask: BackgroundTask;
  createCallProvider: CreateCallProvider;
  dateTimePicker: DateTimePicker;
  localNotifications: LocalNotifications;
}

export interface PatientDependencies extends AppDependencies, PhoneAdapters {
  server: ServerClient;
  cipher: Cipher;
}

export interface PortalDependencies extends AppDependencies {
  files: PortalFiles;
  createCallProvider: CreateCallProvider;
  server: ServerClient;
}
