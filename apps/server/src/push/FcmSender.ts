import { ANDROID_NOTIFICATION_CHANNEL_ID } from '@capsule/contract';
import { gaxios, type AuthClient } from 'google-auth-library';

import { sanitizeError } from '../monitoring/sanitizeError.ts';
import { classifyFcmResponse, isTransientHttpStatus } from './classifyFcmResponse.ts';
import { getCollapseId, PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS } from './deliveryOptions.ts';
import type { PushMessage, PushResult, PushSender, PushTarget } from './PushSender.ts';

export interface FcmSenderOptions {
  baseUrl: string;
  projectId: string;
  authClient: Pick<AuthClient, 'getAccessToken'>;
  timeoutMs?: number;
}

/** Delivers through the FCM HTTP v1 API. */
export class FcmSender implements PushSender {
  constructor(private readonly options: FcmSenderOptions) {}

  async sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult> {
    const { baseUrl, projectId, authClient, timeoutMs = PUSH_TIMEOUT_MS } = this.options;
    try {
      const { token: accessToken } = await authClient.getAccessToken();
      const response = await fetch(`${baseUrl}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ message: buildFcmMessage(target, message) }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const responseText = await response.text();
      return response.ok
        ? { status: 'delivered' }
        : classifyFcmResponse(response.status, responseText);
    } catch (error) {
      return classifyRequestError(error);
    }
  }
}

function buildFcmMessage(target: PushTarget, message: PushMessage): object {
  return {
    token: target.token,
    notification: { title: message.title, body: message.body },
    // expo-notifications parses `content.data` from the JSON string in `data.body`.
    data: { body: JSON.stringify(message.data) },
    android: {
      priority: 'high',
      ttl: `${PUSH_TTL_SECONDS}s`,
      // FCM ignores `collapse_key` for notification messages; `tag` replaces a duplicate.
      notification: { channel_id: ANDROID_NOTIFICATION_CHANNEL_ID, tag: getCollapseId(message) },
    },
  };
}

function classifyRequestError(error: unknown): PushResult {
  if (error instanceof gaxios.GaxiosError && error.status !== undefined) {
    return {
      status: isTransientHttpStatus(error.status) ? 'retryable' : 'misconfigured',
      reason: `Google's OAuth token endpoint responded ${error.status}`,
    };
  }
  const sanitizedError = sanitizeError(error);
  const rootCause = sanitizedError.cause ?? sanitizedError;
  return { status: 'retryable', reason: `FCM request failed: ${String(rootCause)}` };
}
