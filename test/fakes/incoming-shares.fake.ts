export function createFakeIncomingShares() {
  let listener = null;
  const pendingShares = [];

  function deliverPendingShares() {
    if (listener) pendingShares.splice(0).forEach((readShare) => listener(readShare));
  }

  return {
    /** Delivers `share` to the subscriber, or to the next one. */
    sendShare(share) {
      pendingShares.push(async () => share);
      deliverPendingShares();
    },
    subscribe(nextListener) {
      listener = nextListener;
      deliverPendingShares();
      return () => {
        if (listener === nextListener) listener = null;
      };
    },
  };
}
