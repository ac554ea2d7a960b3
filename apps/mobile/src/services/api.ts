import { createClient, type HttpCall } from '@pesantren/contract';
import { MutationObserver } from '@tanstack/react-query';
import { sendAuthenticated } from './credentials';
import { sendIdempotently } from './idempotency';
import { type Change, invalidate, queryClient } from './queryCache';
import type { QueryInput } from './queryStorage';
import { trackOutcome } from './unconfirmed';

async function send(call: HttpCall): Promise<unknown> {
  const { idempotent, money } = call.endpoint;
  return (await (idempotent || money ? sendIdempotently : sendAuthenticated)(call)).data;
}

/** Runs a write as a mutation. Even a refusal refetches what it touches, since it may mean that the screen was behind. */
async function mutate(call: HttpCall, write: () => Promise<unknown>) {
  const change: Change = {
    topics: call.endpoint.changes ?? [],
    studentId: (call.input as QueryInput).studentId,
  };
  let refetched: Promise<void> | undefined;
  const mutation = new MutationObserver<unknown, unknown, Change>(queryClient, {
    mutationKey: [call.name],
    mutationFn: write,
    onSettled: () => void (refetched = invalidate([change])),
  });
  const data = await mutation.mutate(change).finally(mutation.reset);
  return { data, refetched };
}

const isWrite = ({ endpoint }: HttpCall) => Boolean(endpoint.changes?.length);

/** One typed function per endpoint. A write resolves once the screens show it: on a slow link it would seem lost. */
export const api = createClient(async (call) => {
  if (!isWrite(call)) return send(call);
  const { data, refetched } = await mutate(call, () => trackOutcome(call.name, send(call)));
  await refetched;
  return data;
});

/** For writes that no screen waits for. */
export const backgroundApi = createClient(async (call) => (await mutate(call, () => send(call))).data);
