import type { components } from './schema.generated';

export type ErrorBody = Omit<
  components['schemas']['ErrorResponse'],
  'code' | 'message'
> & { code: string };

/** Screen text by error or field error code. A function receives the response body. */
export type ErrorTexts = Record<string, string | ((body: ErrorBody) => string)>;

function formatWait({ retryAfter }: ErrorBody): string {
  const minutes = Math.ceil((retryAfter ?? 0) / 60);
  if (minutes > 90) {
    return `${Math.ceil(minutes / 60)} horas`;
  }
  return minutes > 1 ? `${minutes} minutos` : '1 minuto';
}

/** The codes of rules that span several fields, which no single input displays. */
const CROSS_FIELD_CODES = [
  'date_out_of_range',
  'end_before_start',
  'incomplete_bank_account',
  'invalid_beneficiary_code',
  'range_too_long',
];

function describeValidationFailure({ fieldErrors }: ErrorBody): string {
  const code = Object.values(fieldErrors ?? {}).find(fieldCode =>
    CROSS_FIELD_CODES.includes(fieldCode),
  );
  return code ? getFieldErrorText(code) : 'Confira os dados informados.';
}

const commonErrorTexts: ErrorTexts = {
  account_locked: body =>
    `Muitas tentativas com a senha errada. Tente de novo em ${formatWait(body)}.`,
  conflict:
    'A ação conflita com outro registro ou com uma alteração recente. Atualize a página e confira.',
  cross_site_request:
    'Abra o painel pelo endereço oficial do sindicato e tente de novo.',
  forbidden: 'Seu perfil de acesso não permite esta ação.',
  image_too_large:
    'A imagem tem resolução alta demais. Reduza o tamanho e envie de novo.',
  internal_error:
    'O servidor falhou. Tente de novo e, se continuar, avise o suporte técnico.',
  invalid_credentials: 'E-mail ou senha incorretos.',
  invalid_image: 'Envie uma imagem JPEG, PNG ou WebP.',
  invalid_pdf: 'O arquivo não é um PDF que possa ser aberto.',
  link_expired: 'O link expirou. Atualize a página e tente de novo.',
  network_error:
    'Sem conexão com o servidor. Confira a internet e tente de novo.',
  not_found: 'Este registro não existe ou foi excluído.',
  payload_too_large: 'O arquivo é grande demais.',
  rate_limited: body =>
    `Limite de tentativas atingido. Tente de novo em ${formatWait(body)}.`,
  render_failed:
    'Esta página teve um problema. Tente de novo e, se continuar, avise o suporte técnico.',
  service_unavailable:
    'O servidor está fora do ar. Tente de novo em instantes.',
  storage_unavailable:
    'O servidor não conseguiu guardar o arquivo. Avise o suporte técnico.',
  unauthenticated: 'A sessão terminou antes de concluir. Repita a ação.',
  validation_failed: describeValidationFailure,
};

/** Pydantic's error types, and those of the server's shared field types. */
const commonFieldErrorTexts: ErrorTexts = {
  date_from_datetime_parsing: 'Digite uma data válida.',
  date_in_future: 'A data não pode estar no futuro.',
  greater_than: 'O valor é baixo demais.',
  greater_than_equal: 'O valor está abaixo do permitido.',
  int_from_float: 'Digite um número inteiro.',
  invalid_cnpj: 'CNPJ inválido.',
  invalid_cpf: 'CPF inválido.',
  invalid_phone: 'Digite o DDD e o número.',
  invalid_postal_code: 'O CEP tem 8 dígitos.',
  invalid_state: 'Escolha o estado.',
  less_than_equal: 'O valor está acima do permitido.',
  missing: 'Preencha este campo.',
  string_pattern_mismatch: 'O formato não é válido.',
  string_too_long: 'O texto é longo demais.',
  string_too_short: 'O texto é curto demais.',
  string_type: 'Preencha este campo.',
};

const featureErrorTexts = import.meta.glob<ErrorTexts>(
  '../features/*/error-texts.ts',
  { eager: true, import: 'errorTexts' },
);

const errorTexts: ErrorTexts = Object.assign(
  {},
  commonErrorTexts,
  commonFieldErrorTexts,
  ...Object.values(featureErrorTexts),
);

function findText(body: ErrorBody): string | undefined {
  const text = errorTexts[body.code];
  return typeof text === 'function' ? text(body) : text;
}

export function getErrorText(body: ErrorBody): string {
  return findText(body) ?? 'Algo deu errado. Tente de novo em instantes.';
}

export function getFieldErrorText(code: string): string {
  return findText({ code }) ?? 'Confira este campo.';
}
