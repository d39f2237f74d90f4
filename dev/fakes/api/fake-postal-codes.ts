import { createErrorReply, type FakeApi } from './fake-api';

/** One known postal code, 13990-010, and one unknown, 00000-000. */
export function registerPostalCodeRoutes(api: FakeApi): void {
  api.setReply('GET /cep/13990010', {
    street: 'Rua do Comércio',
    district: 'Centro',
    city: 'Vale Sereno',
    state: 'SP',
  });
  api.setReply('GET /cep/00000000', createErrorReply(404, 'not_found'));
}
