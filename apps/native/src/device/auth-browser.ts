export interface AuthBrowser {
  /** Returns the absolute URL that opens the app at `path`, such as `dailies://sign-in`. */
  createReturnUrl(path: string): string;
  /**
   * Opens `url` in the system browser. Resolves with the full redirect URL once the page
   * navigates to `returnUrl`, or with null if the browser is dismissed first.
   */
  openSession(url: string, returnUrl: string): Promise<string | null>;
}
