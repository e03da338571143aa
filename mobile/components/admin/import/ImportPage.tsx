import type { ReactNode } from 'react';
import { DataView } from '@/components/data/DataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/use-action';
import { useStaff } from '@/hooks/use-admin';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import { usePatientImport } from './use-patient-import';

export function ImportPage(): ReactNode {
  const { file, run, chooseFile } = usePatientImport();
  const staff = useStaff();
  const choice = useAction(chooseFile);

  function renderStep(): ReactNode {
    if (run) return <ImportProgress run={run} />;
    if (!file) return <ImportStart onChooseFile={choice.run} />;
    return (
      <DataView result={staff}>
        {(members) => <ImportPreview file={file} staff={members} onChooseFile={choice.run} />}
      </DataView>
    );
  }

  return (
    <PortalPage title="Import patients" subtitle="From a spreadsheet to invitation letters.">
      {choice.errorMessage ? <Banner tone="danger" message={choice.errorMessage} /> : null}
      {renderStep()}
    </PortalPage>
  );
}
