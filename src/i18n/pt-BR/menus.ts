export const menus = {
  restrictedArea: 'Área do sócio',
  restrictedAreaSummary: 'Sua carteirinha, seus pedidos e seus dados',
  memberSince: 'no sindicato desde {{year}}',
  forMembers: 'Para sócios',
  onlineServices: 'Serviços online',
  onlineServicesOffline: 'Conecte-se para usar os serviços online.',
  termination: {
    title: 'Homologação de rescisão',
    subtitle: 'Confira suas contas ao sair do emprego',
  },
  complaint: {
    title: 'Denúncia',
    subtitle: 'Conte o que está errado no trabalho',
  },
};
