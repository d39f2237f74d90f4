import type { SecretStorage } from '../../platform';
import type { TokenPair } from '../api/endpoints.generated';

const TOKENS_KEY = 'tokens';

/** Holds the session's tokens in the keychain, with a copy in memory for each request. */
export class TokenStore {
  private tokens: TokenPair | null = null;

  constructor(private readonly secrets: SecretStorage) {}

  getTokens(): TokenPair | null {
    return this.tokens;
  }

  /** An unreadable keychain entry counts as signed out. */
  async loadTokens(): Promise<void> {
    try {
      const storedText = await this.secrets.getSecret(TOKENS_KEY);
      const tokens: Partial<TokenPair> | null = JSON.parse(
        storedText ?? 'null',
      );
      this.tokens = tokens?.refreshToken ? (tokens as TokenPair) : null;
    } catch {
      this.tokens = null;
    }
  }

  async saveTokens(tokens: TokenPair): Promise<void> {
    this.tokens = tokens;
    await this.secrets.setSecret(TOKENS_KEY, JSON.stringify(tokens));
  }

  async eraseTokens(): Promise<void> {
    this.tokens = null;
    await this.secrets.removeSecret(TOKENS_KEY);
  }
}
