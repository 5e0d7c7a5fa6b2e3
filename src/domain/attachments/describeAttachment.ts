import type { Attachment } from './attachment';

type Problem = NonNullable<Attachment['problem']>;

export const PROBLEM_LABELS: Record<Problem, string> = {
  empty: 'Empty file',
  damaged: 'Damaged file',
  passwordProtected: 'Password-protected',
  unknownType: 'Not a photo or PDF',
};

export const PROBLEM_MESSAGES: Record<Problem, string> = {
  empty: 'This file is empty. Download or save it again, then add the new copy.',
  damaged: 'This file is damaged and can’t be opened. It is kept as it is. Add another copy if you have one.',
  passwordProtected: 'This PDF is password-protected, so it can’t be read. It is kept as it is.',
  unknownType: 'This file isn’t a photo or a PDF, so it can’t be read. It is kept as it is.',
};

export const ABSENT_FILE_LABELS = { downloading: 'Downloading from iCloud', missing: 'File missing' };

export const ABSENT_FILE_MESSAGES = {
  downloading: 'This file hasn’t arrived from iCloud yet. Open the app on the iPhone that added it, and stay online.',
  missing: 'This file is missing from this iPhone. Restore a backup to get it back, or add it again.',
};

export function getAttachmentTitle({
  type,
  fileName,
  proposal,
}: Pick<Attachment, 'type' | 'fileName' | 'proposal'>): string {
  return proposal?.merchant ?? fileName ?? (type === 'audio' ? 'Voice memo' : 'Receipt');
}
