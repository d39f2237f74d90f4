export const locations = {
  title: 'Onde estamos',
  menuSubtitle: 'Sede, subsedes e lazer no mapa',
  views: { map: 'Mapa', list: 'Lista' },
  kinds: { headquarters: 'Sede', branch: 'Subsede', leisure: 'Lazer' },
  kindWithDistance: '{{kind}} · a {{kilometers, number}} km',
  directions: 'Como chegar',
  call: 'Ligar',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
  myLocation: 'Minha localização',
  youAreHere: 'Você está aqui',
  outsideMap: 'Fora do mapa',
  positionProblems: {
    denied:
      'Para se ver no mapa, permita a localização nos ajustes do celular.',
    unavailable:
      'Não achamos você. Veja se a localização do celular está ligada.',
    outsideMap: 'Você está fora da área deste mapa.',
  },
  emptyTitle: 'Nenhum endereço ainda',
  emptyMessage: 'Os endereços do sindicato aparecem aqui.',
};
