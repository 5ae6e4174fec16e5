import type { Endpoint, HandlerInput, Output } from '@conference/api/endpoint';
import type { Edition } from '@conference/domain/programme/records';
import type { Records } from './records';
import { found } from './versions';

type Input<E extends Endpoint> = HandlerInput<E> &
  (E extends { upload: object } ? { file: Uint8Array } : unknown);

type Answer<E extends Endpoint> = Promise<Output<E> extends undefined ? void : Output<E>>;

export interface Route {
  endpoint: Endpoint;
  /** Takes input that has passed the endpoint's schemas. */
  handle: (records: Records, input: never) => Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (records: Records, input: Input<E>) => Answer<E>,
): Route {
  return { endpoint, handle };
}

/** A route under `/admin/editions/{editionId}`, which answers 404 for an unknown edition. */
export function editionRoute<E extends Endpoint>(
  endpoint: E,
  handle: (records: Records, edition: Edition, input: Input<E>) => Answer<E>,
): Route {
  return {
    endpoint,
    handle: async (records, input: Input<E> & { params: { editionId: string } }) =>
      handle(records, found(await records.findEdition(input.params.editionId)), input),
  };
}
