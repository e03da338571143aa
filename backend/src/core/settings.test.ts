import { devBackendSettings } from '../../../dev/backend/settings';
import { parseBackendSettings } from './settings';

describe('parseBackendSettings', () => {
  it('names a missing setting', () => {
    expect(() => parseBackendSettings({ ...devBackendSettings, SMTP_URL: undefined })).toThrow(
      'SMTP_URL: Required'
    );
  });

  it('names the missing half of an optional service', () => {
    const values = { ...devBackendSettings, PUSH_RELAY_URL: 'https://push.example.com' };
    expect(() => parseBackendSettings(values)).toThrow('PUSH_RELAY_TOKEN: Required');
  });
});
