/**
 * What a commit has changed. A list holds job ids, and also stands for the data that spans jobs.
 * `verificationTimes` means that only `checkedAt` of some photos has changed.
 */
export type ChangeScope = readonly string[] | 'everything' | 'verificationTimes';

export interface ChangeSource {
  onChange(listener: (scope: ChangeScope) => void): void;
  /**
   * Withholds changes from the listeners, and calls `onDeferredChange` for each instead. Returns
   * the function that ends the deferral. After the last one, each distinct scope is sent once.
   */
  deferChanges(onDeferredChange?: () => void): () => void;
}

interface ChangeNotifier extends ChangeSource {
  notifyChange(scope: ChangeScope): void;
}

export const createChangeNotifier = (): ChangeNotifier => {
  const listeners: ((scope: ChangeScope) => void)[] = [];
  const deferrals = new Set<{onDeferredChange?: () => void}>();
  const deferredScopes = new Map<string, ChangeScope>();

  const notifyChange = (scope: ChangeScope): void => {
    if (deferrals.size === 0) {
      listeners.forEach(listener => listener(scope));
      return;
    }
    deferredScopes.set(JSON.stringify(scope), scope);
    deferrals.forEach(deferral => deferral.onDeferredChange?.());
  };

  return {
    notifyChange,
    onChange: listener => {
      listeners.push(listener);
    },
    deferChanges: onDeferredChange => {
      const deferral = {onDeferredChange};
      deferrals.add(deferral);
      return () => {
        deferrals.delete(deferral);
        if (deferrals.size === 0) {
          const scopes = [...deferredScopes.values()];
          deferredScopes.clear();
          scopes.forEach(notifyChange);
        }
      };
    },
  };
};
