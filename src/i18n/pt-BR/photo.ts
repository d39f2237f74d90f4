export const photo = {
  camera: 'Câmera',
  gallery: 'Galeria',
  remove: 'Remover foto',
  cameraTitle: 'Encaixe o rosto no círculo',
  cameraHint: 'Procure um lugar claro. Você ajusta o corte depois.',
  shutter: 'Tirar foto',
  switchCamera: 'Trocar de câmera',
  cropTitle: 'Ajuste a foto',
  cropConfirm: 'Pronto',
  openSettings: 'Liberar',
  problems: {
    cameraDenied:
      'Sem permissão para usar a câmera. Libere nos ajustes do celular ou use a galeria.',
    cameraUnavailable: 'A câmera não abriu. Escolha uma foto da galeria.',
    galleryDenied:
      'Sem permissão para ver suas fotos. Libere nos ajustes do celular ou use a câmera.',
    unreadable: 'Não conseguimos abrir esta foto. Tente outra.',
  },
};
