import type {
  MembershipCard,
  MemberSnapshot,
  UnionProfileRead,
} from '../../src/services/api';

export const SAMPLE_UNION: UnionProfileRead = {
  name: 'Sindicato dos Comerciários de Vale Sereno',
  cnpj: null,
  phone: '1935550100',
  email: 'contato@example.org',
  whatsapp: '19995550100',
  websiteUrl: 'https://example.org',
  instagramUrl: 'https://example.org/instagram',
  facebookUrl: 'https://example.org/facebook',
  terminationApprovalUrl: 'https://example.org/homologacao',
  complaintUrl: 'https://example.org/denuncia',
  timeZone: 'America/Sao_Paulo',
  utcOffsetMinutes: -180,
};

export function buildCard(
  member: Partial<MemberSnapshot> = {},
): MembershipCard {
  return {
    member: {
      id: '0b0e8a52-6f0c-4c58-9d55-3a1f5f0c7e11',
      name: 'Mariana Alves Rocha',
      registrationNumber: '048213',
      company: 'Supermercados Boa Praça',
      jobTitle: 'Operadora de caixa',
      cardExpiry: '2999-12-31',
      status: 'active',
      memberSince: '2019-03-01',
      photoUrl: null,
      ...member,
    },
    qrPayload: '048213|2999-12-31|signature',
    unionName: SAMPLE_UNION.name,
    utcOffsetMinutes: -180,
  };
}
