import { AppError } from '../../domain/AppError';
import type { Services } from '../types';
import { createValveClient } from './createValveClient';
import type { RetryOptions } from './HostRetryPolicy';
import type { ValveClient } from './types';

/** Creates a client with the key in the keychain. */
export async function openStoredKeyClient(
  { keychain, httpAdapter, clock }: Services,
  options: Omit<RetryOptions, 'clock'>,
): Promise<ValveClient> {
  const apiKey = await keychain.readApiKey();
  if (apiKey === null) {
    throw new AppError('keyMissing', 'The keychain holds no API key');
  }
  return createValveClient(apiKey, { httpAdapter, clock, ...options });
}
