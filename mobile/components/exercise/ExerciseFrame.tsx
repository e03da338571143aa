import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';

interface ExerciseFrameProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** An exercise needs no connection, so it shows no offline banner. */
export function ExerciseFrame(props: ExerciseFrameProps): ReactNode {
  return <PatientScreen header="close" offlineMessage={null} {...props} />;
}
