import { z } from 'zod';
import { receiptProposalSchema } from '../receipts/receiptProposal';
import { idSchema, recordMetadataSchema } from '../records/recordMetadata';

export const ATTACHMENTS_DIRECTORY = 'attachments';

/** Relative to the documents directory, whose absolute path changes when iOS updates or restores the app. */
const storedPathSchema = z.string().regex(new RegExp(`^${ATTACHMENTS_DIRECTORY}/[\\w-]+\\.\\w+$`));
const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** A stored file. The bytes at `filePath` and `thumbnailPath` never change. */
export const attachmentSchema = recordMetadataSchema.extend({
  /** Null while the attachment is in the Inbox. */
  itemId: idSchema.nullable(),
  /** Shared by the pages of one receipt. */
  captureId: idSchema,
  pageIndex: z.int().nonnegative(),
  type: z.enum(['image', 'pdf', 'audio', 'other']),
  /** The name of an imported file. Null for a scan, a library photo or a voice memo. */
  fileName: z.string().nullable(),
  /** Why the file can be neither shown nor read. Such a file is stored unchanged. */
  problem: z.enum(['empty', 'damaged', 'passwordProtected', 'unknownType']).nullable(),
  /** Set for a voice memo. */
  durationMs: z.int().nonnegative().nullable(),
  filePath: storedPathSchema,
  thumbnailPath: storedPathSchema.nullable(),
  sizeBytes: z.int().nonnegative(),
  sha256: sha256Schema,
  /** The hash before re-encoding, which identifies a file that is added twice. */
  sourceSha256: sha256Schema,
  /** Null until OCR has run. */
  recognizedText: z.string().nullable(),
  /** What the parser read from the whole capture. Set on its first page only. */
  proposal: receiptProposalSchema.nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** The first page of a capture in the Inbox, with the fields that its row shows. */
export type InboxCapture = Pick<
  Attachment,
  'captureId' | 'createdAt' | 'type' | 'fileName' | 'problem' | 'thumbnailPath' | 'proposal'
> & { pageCount: number };

/** True for an image or a PDF that the app can draw, and so also read. */
export function isViewable({ type, problem }: Pick<Attachment, 'type' | 'problem'>): boolean {
  return (type === 'image' || type === 'pdf') && problem === null;
}
