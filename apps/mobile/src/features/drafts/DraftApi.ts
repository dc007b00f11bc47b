import {
  AttachmentUploadResponse,
  CapsuleContent,
  CapsulePage,
  CapsuleResponse,
  type Attachment,
  type AttachmentRequest,
  type Capsule,
} from '@capsule/contract';

import type { ApiClient } from '../../api/ApiClient';
import { hasErrorCode } from '../../api/ApiError';
import type { Draft } from './Draft';
import { getAttachmentEndpoint, isMediaAttachment, type DraftAttachment } from './DraftAttachment';
import { listRecipientIds, type DraftContent } from './DraftContent';

export interface RemoteDraft {
  status: 'draft';
  content: DraftContent;
  attachments: Attachment[];
  updatedAt: string;
}

/** `sealed` covers every status that follows the seal. */
export type RemoteState =
  RemoteDraft | { status: 'sealed'; capsule: Capsule } | { status: 'absent' };

/** The server refuses the write with `draft_changed` unless it still holds the `synced` version. */
function buildDraftFields({ content, synced }: Draft): object {
  const { title, note, color, unlockAt } = content;
  const recipientIds = listRecipientIds(content);
  return { title, note, color, unlockAt, recipientIds, baseUpdatedAt: synced?.updatedAt ?? null };
}

function buildAttachmentRequest(attachment: DraftAttachment): AttachmentRequest {
  if (!isMediaAttachment(attachment)) {
    const { id: _id, isOnServer: _isOnServer, ...request } = attachment;
    return request;
  }
  const { kind, fileName, mimeType, sizeBytes, durationSec, meta } = attachment;
  return { kind, fileName, mimeType, sizeBytes, durationSec, meta };
}

/** The draft routes of the API. `signal` aborts every request. */
export class DraftApi {
  constructor(
    private readonly client: ApiClient,
    private readonly signal: AbortSignal,
  ) {}

  async listDrafts(): Promise<Capsule[]> {
    const capsules: Capsule[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.client.requestJson('GET', '/capsules', CapsulePage, {
        query: { tab: 'drafts', cursor },
        signal: this.signal,
      });
      capsules.push(...page.capsules);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return capsules;
  }

  async getRemoteState(draftId: string): Promise<RemoteState> {
    const { client, signal } = this;
    const path = `/capsules/${draftId}`;
    try {
      const { capsule } = await client.requestJson('GET', path, CapsuleResponse, { signal });
      if (capsule.status !== 'draft') return { status: 'sealed', capsule };
      const { note, attachments } = await client.requestJson(
        'GET',
        `${path}/content`,
        CapsuleContent,
        { signal },
      );
      const { title, color, unlockAt, recipients, updatedAt } = capsule;
      const content = { title, note, color, unlockAt, recipients };
      return { status: 'draft', content, attachments, updatedAt };
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return { status: 'absent' };
      throw error;
    }
  }

  saveDraft(draft: Draft): Promise<Capsule> {
    return this.postCapsule('/capsules', { id: draft.id, ...buildDraftFields(draft) });
  }

  sealDraft(draft: Draft): Promise<Capsule> {
    return this.postCapsule(`/capsules/${draft.id}/seal`, {
      ...buildDraftFields(draft),
      attachmentIds: draft.attachments.map(({ id }) => id),
    });
  }

  putAttachment(draftId: string, attachment: DraftAttachment): Promise<AttachmentUploadResponse> {
    const path = getAttachmentEndpoint(draftId, attachment.id);
    return this.client.requestJson('PUT', path, AttachmentUploadResponse, {
      json: buildAttachmentRequest(attachment),
      signal: this.signal,
    });
  }

  deleteAttachment(draftId: string, attachmentId: string): Promise<void> {
    return this.deleteResource(getAttachmentEndpoint(draftId, attachmentId));
  }

  deleteDraft(draftId: string): Promise<void> {
    return this.deleteResource(`/capsules/${draftId}`);
  }

  private async postCapsule(path: string, json: object): Promise<Capsule> {
    const options = { json, signal: this.signal };
    return (await this.client.requestJson('POST', path, CapsuleResponse, options)).capsule;
  }

  /** A resource that is already deleted or sealed leaves nothing to delete. */
  private async deleteResource(path: string): Promise<void> {
    try {
      await this.client.request('DELETE', path, { signal: this.signal });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'wrong_status')) throw error;
    }
  }
}
