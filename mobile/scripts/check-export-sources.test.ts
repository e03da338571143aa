import { checkExportSources } from './check-export-sources';

const PATIENT_ROUTE = '/mobile/app/patient/_layout.tsx';
const PORTAL_ROUTE = '/mobile/app/portal/_layout.tsx';

describe('checkExportSources', () => {
  it('accepts a library directory that is called dev', () => {
    expect(() =>
      checkExportSources('ios', [PATIENT_ROUTE, '/node_modules/a/dev/b.js'])
    ).not.toThrow();
  });

  it('refuses a file from dev/', () => {
    expect(() => checkExportSources('ios', [PATIENT_ROUTE, '/dev/ports.ts'])).toThrow(
      '/dev/ports.ts'
    );
  });

  it('refuses a portal route in a phone export', () => {
    expect(() => checkExportSources('android', [PATIENT_ROUTE, PORTAL_ROUTE])).toThrow(
      PORTAL_ROUTE
    );
  });

  it('refuses a patient route in the portal export', () => {
    expect(() => checkExportSources('web', [PATIENT_ROUTE, PORTAL_ROUTE])).toThrow(PATIENT_ROUTE);
  });

  it('refuses source maps that name no route', () => {
    expect(() => checkExportSources('web', [])).toThrow('no portal route');
  });
});
