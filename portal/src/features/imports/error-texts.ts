import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  column_repeated: 'Esta coluna já foi escolhida para outro dado.',
  import_expired: 'O arquivo expirou. Envie-o de novo.',
  import_step_conflict:
    'Esta importação já passou para outra etapa. Atualize a página.',
};
