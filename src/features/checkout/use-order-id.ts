import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives the same order id for as long as `input` is unchanged. The id is
 * the idempotency key of a create call, so resending after a timeout creates no second order.
 */
export function useOrderId(): (input: object) => string {
  const previous = useRef<{ inputJson: string; orderId: string }>(null);
  return (input) => {
    const inputJson = JSON.stringify(input);
    if (previous.current?.inputJson !== inputJson) {
      previous.current = { inputJson, orderId: randomUUID() };
    }
    return previous.current.orderId;
  };
}
