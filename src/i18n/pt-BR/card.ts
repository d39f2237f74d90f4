export const card = {
  title: 'Carteirinha',
  shortcut: 'Carteirinha',
  open: 'Mostrar carteirinha',
  registration: 'Matrícula',
  expiry: 'Validade',
  qrCode: 'QR Code da carteirinha',
  barcode: 'Código de barras da matrícula {{registrationNumber}}',
  invalidCode: 'Código inválido',
  savedOffline: 'Salva offline em {{date}}',
  notSaved: 'Entre uma vez com internet para salvar sua carteirinha',
  expired: {
    title: 'Vencida',
    message: 'Fale com o sindicato para renovar.',
  },
  suspended: {
    title: 'Suspensa',
    message: 'Fale com o sindicato para regularizar.',
  },
};
