import type { Generated } from 'kysely';

export interface ReplyTables {
  replies: {
    /** Insertion order, which `createdAt` does not give within one millisecond. */
    sequenceNumber: Generated<number>;
    capsuleId: string;
    id: string;
    authorId: string;
    createdAt: number;
    text: string;
  };
}
