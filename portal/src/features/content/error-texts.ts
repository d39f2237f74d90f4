import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  category_in_use:
    'Há notícias ou benefícios nesta categoria. Mude-os de categoria antes de excluir.',
  duplicate_category: 'Já existe uma categoria com este nome.',
  https_required: 'O link precisa começar com https://.',
  invalid_panorama:
    'Esta não é uma foto 360° completa: a largura precisa ser o dobro da altura.',
  one_tour_source_required:
    'Envie a foto 360° ou informe o link. Use só uma das opções.',
  outside_brazil:
    'Este ponto fica fora do Brasil. Confira o sinal de menos e a ordem dos números.',
  schedule_in_past: 'Escolha um dia e uma hora que ainda não passaram.',
  unknown_category: 'A categoria escolhida foi excluída. Escolha outra.',
  unknown_file: 'Um dos arquivos expirou antes de você salvar. Envie de novo.',
};
