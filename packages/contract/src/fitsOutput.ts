import type { Endpoint } from './core/endpoint';
import { type EndpointName, endpoints } from './registry';

/** Whether an answer that another release gave has every field that this one declares. */
export function fitsOutput(name: EndpointName, answer: unknown): boolean {
  const { output }: Endpoint = endpoints[name];
  return output !== 'file' && !output.joi.validate(answer, { allowUnknown: true }).error;
}
