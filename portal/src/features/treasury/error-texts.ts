import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  adjustment_too_large:
    'O desconto precisa ser menor que o valor em aberto. Para zerar, use a isenção.',
  amount_mismatch:
    'O valor é diferente do que está em aberto. Para aceitar, informe o motivo da diferença.',
  bank_account_missing:
    'Preencha a conta bancária em "Dados de cobrança" antes de gerar a remessa.',
  fee_already_issued: 'Este sócio já tem mensalidade nesta competência.',
  fee_amount_missing:
    'Informe o valor da mensalidade em "Dados de cobrança" antes de emitir.',
  fee_not_cancelled: 'Só uma mensalidade cancelada pode ser reaberta.',
  fee_not_open: 'Esta mensalidade já foi paga ou cancelada.',
  incomplete_bank_account: 'Preencha a conta, a carteira e a variação.',
  invalid_beneficiary_code:
    'Confira o código do beneficiário ou o convênio no contrato com o banco.',
  invalid_month: 'Escolha a competência.',
  invalid_pix_key:
    'Use CNPJ, CPF, e-mail, telefone com +55 ou chave aleatória.',
  month_too_far_ahead: 'Escolha uma competência de até um ano à frente.',
  nothing_to_remit: 'Não há boletos nem baixas esperando remessa.',
  payment_not_applied: 'Este pagamento não está lançado em uma mensalidade.',
  payment_not_in_review: 'Outra pessoa já conferiu este pagamento.',
  treasury_busy:
    'Uma emissão ou importação está em andamento. Tente de novo quando ela terminar.',
  union_details_missing:
    'Boletos e Pix exigem o CNPJ e a cidade do sindicato, que a administração preenche.',
};
