import { FileUp } from 'lucide-react';
import type { Feature } from '../feature';
import { MemberImportButton } from './ImportButton';
import { ImportHistory } from './ImportHistory';
import { ImportUploadPage } from './ImportUploadPage';
import { ImportWizard } from './ImportWizard';
import { MemberExportButton } from './MemberExportButton';

export const importsFeature: Feature = {
  sections: [
    {
      name: 'imports',
      roles: ['front_desk', 'treasury'],
      menu: { department: 'frontDesk', label: 'Importações', icon: FileUp },
      list: ImportHistory,
      create: ImportUploadPage,
      show: ImportWizard,
    },
  ],
  memberListActions: [
    { name: 'import', roles: ['front_desk'], component: MemberImportButton },
    { name: 'export', roles: ['front_desk'], component: MemberExportButton },
  ],
};
