/** The store refusing a payment is a rejection; a pending one is `cancelled` until it clears. */
export interface PurchaseResult {
  status: 'purchased' | 'cancelled' | 'unavailable';
  token?: string;
}

export interface PriceResult {
  /** `purchased` when this store account owns the unlock already. */
  status: 'available' | 'purchased' | 'unavailable';
  /** As the store writes it, with its currency. */
  price?: string;
  token?: string;
}

export interface BillingService {
  getPrice(): Promise<PriceResult>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
}

/** The phone's built-in model. `language` is the two-letter code of the answer. */
export interface AssistantService {
  isSupported(language: string): Promise<boolean>;
  draft(jobData: string, language: string): Promise<string>;
  ask(jobData: string, question: string, language: string): Promise<string>;
  improve(text: string, language: string): Promise<string>;
}
