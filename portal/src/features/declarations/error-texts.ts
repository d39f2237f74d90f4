import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  declaration_status_changed:
    'Outra pessoa já mudou a situação deste pedido. Atualize a página e confira.',
  declaration_type_name_taken: 'Já existe um tipo com este nome.',
  unfilled_placeholder:
    'Troque os campos entre chaves, como {dia}, pela informação certa.',
};
