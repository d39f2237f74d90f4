export const dependents = {
  title: 'Dependentes',
  nameList: '{{leading}} e {{last}}',
  emptyTitle: 'Nenhum dependente ainda',
  emptyMessage:
    'Cadastre sua família para marcar consultas e pedir declarações para ela.',
  offline: 'Conecte-se para alterar seus dependentes.',
  add: 'Adicionar dependente',
  newTitle: 'Novo dependente',
  editTitle: 'Editar dependente',
  infant: 'menos de 1 ano',
  age_one: '{{count}} ano',
  age_other: '{{count}} anos',
  cpfMissing: 'Falta o CPF',
  cpfHint: 'Opcional para menores de {{age}} anos.',
  kinship: 'Parentesco',
  kinshipRequired: 'Escolha o parentesco',
  kinships: {
    spouse: 'Cônjuge',
    child: 'Filho(a)',
    stepchild: 'Enteado(a)',
    parent: 'Pai ou mãe',
    other: 'Outro',
  },
  saved: 'Dependente salvo',
  photoFailed:
    'Os dados foram salvos, mas a foto não. Toque em Salvar para tentar de novo.',
  delete: 'Excluir dependente',
  deleteTitle: 'Excluir {{name}}?',
  deleteMessage:
    'As próximas consultas desta pessoa serão canceladas, e a foto será apagada.',
  deleteConfirm: 'Sim, excluir',
  deleted: 'Dependente excluído',
};
