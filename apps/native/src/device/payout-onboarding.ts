export interface PayoutOnboarding {
  /** Shows the provider's onboarding page at `url`, and resolves when the user has left it. */
  open(url: string): Promise<unknown>;
}
