export type AdResult = 'shown' | 'notShown';

/** The caller's control over one ad. The timeouts and the pacing rules are behind it. */
export interface AdRequest {
  /** Aborted on timeout. The service then discards the ad and resolves to `notShown`. */
  signal: AbortSignal;
  /** Called when the ad has loaded. On true the service shows it in the same tick; on false it discards it. */
  confirmShow(): boolean;
  /** Called when the ad is on screen. */
  onOpened(): void;
}

export interface AdConsent {
  canRequestAds: boolean;
  isPrivacyOptionsRequired: boolean;
}

export interface AdService {
  /** Shows the consent form where one is required, and initializes the ad network if consent allows. */
  gatherConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  /** Resolves when the ad has closed or was discarded. */
  showAppOpen(request: AdRequest): Promise<AdResult>;
  /** Resolves when the ad has closed or was discarded. */
  showInterstitial(request: AdRequest): Promise<AdResult>;
}
