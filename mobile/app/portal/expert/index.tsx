import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function ExpertIndex(): ReactNode {
  return <Redirect href="/expert/patients" />;
}
