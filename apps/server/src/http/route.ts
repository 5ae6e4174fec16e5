import type { Endpoint, HandlerInput, Output } from '@conference/api/endpoint';
import type { Language } from '@conference/domain/languages';
import type { SignIn } from '../auth/tokens';
import type { Prepared } from './prepared';

type Call<E extends Endpoint> = HandlerInput<E> & {
  ip: string;
  language: Language;
  now: number;
} & (E['caller'] extends 'user' ? SignIn : unknown);

export interface Route {
  endpoint: Endpoint;
  handle(call: never): Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Output<E> | Prepared<Output<E>>>,
): Route {
  return { endpoint, handle };
}
