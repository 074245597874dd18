export interface TokenStore {
  get(): string | null;
  set(token: string): void;
  delete(): Promise<void>;
}
