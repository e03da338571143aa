import { type ClinicConfig, acceptConsentContract } from '@seaglass/domain/consent';
import { CLINIC_CONFIG_PATH, getPatientPath, getUserPath } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import { getDataKeyContract } from '@seaglass/domain/sign-in';
import { type User, type UserProfileInput, saveUserProfileContract } from '@seaglass/domain/user';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface AccountService {
  getUser(userId: string): Promise<User | null>;
  subscribeToUser(userId: string, observer: Observer<User | null>): Unsubscribe;
  subscribeToPatient(patientId: string, observer: Observer<Patient | null>): Unsubscribe;
  subscribeToClinicConfig(observer: Observer<ClinicConfig | null>): Unsubscribe;
  getDataKey(): Promise<string>;
  acceptConsent(documentVersion: string): Promise<void>;
  saveProfile(profile: UserProfileInput): Promise<void>;
}

export function createAccountService(server: ServerClient): AccountService {
  return {
    getUser: (userId) => server.getDocument(getUserPath(userId)),
    subscribeToUser: (userId, observer) =>
      server.subscribeToDocument(getUserPath(userId), observer),
    subscribeToPatient: (patientId, observer) =>
      server.subscribeToDocument(getPatientPath(patientId), observer),
    subscribeToClinicConfig: (observer) => server.subscribeToDocument(CLINIC_CONFIG_PATH, observer),
    getDataKey: async () => (await server.call(getDataKeyContract, {})).dataKey,
    async acceptConsent(documentVersion) {
      await server.call(acceptConsentContract, {
        documentVersion,
        privacyAccepted: true,
        termsAccepted: true,
        disclaimerAccepted: true,
      });
    },
    async saveProfile(profile) {
      await server.call(saveUserProfileContract, profile);
    },
  };
}
