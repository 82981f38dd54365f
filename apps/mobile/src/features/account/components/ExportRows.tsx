import Download from 'lucide-react-native/icons/download';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { exportFile, fhirFile } from '../service/recordFiles.ts';
import { FileRow } from './FileRow.tsx';

export function ExportRows(): ReactNode {
  return (
    <>
      <FileRow
        title="Export data"
        detail="All of your data in one JSON file"
        icon={Download}
        color="steps"
        make={exportFile}
      />
      <FileRow
        title="Export for another clinic"
        detail="A FHIR file for their record system"
        icon={Hospital}
        color="calories"
        make={fhirFile}
      />
    </>
  );
}
