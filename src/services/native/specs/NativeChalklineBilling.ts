import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** StoreKit. A token is the id of a verified transaction that has not been revoked. */
export interface Spec extends TurboModule {
  /** None if the store does not offer the product. */
  displayPrice(productId: string): Promise<string | null>;
  /** Reads what the phone knows already, so it works offline. */
  ownedToken(productId: string): Promise<string | null>;
  /** None if the user cancels or the payment awaits approval. */
  purchase(productId: string): Promise<string | null>;
  /** Asks for a sign-in and fetches the account's purchases. Resolves also if the user cancels. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('ChalklineBilling');
