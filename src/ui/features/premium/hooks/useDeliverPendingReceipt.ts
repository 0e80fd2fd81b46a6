export function useDeliverPendingReceipt() {}
