import {
  ABSENT_FILE_LABELS,
  ABSENT_FILE_MESSAGES,
  PROBLEM_LABELS,
  PROBLEM_MESSAGES,
} from '../../domain/attachments/describeAttachment';
import type { SymbolName } from '../../services/controls';
import type { EditorAttachment } from '../../workflows/attachments/listEditorAttachments';

type Explanation = { symbol: SymbolName; title: string; message: string };

const ABSENT_FILE_SYMBOLS = { downloading: 'icloud.and.arrow.down', missing: 'exclamationmark.triangle' } as const;

/** Says why the app cannot draw an attachment. */
export function describeUndrawable({ fileStatus, problem }: EditorAttachment): Explanation {
  if (fileStatus !== 'present') {
    return {
      symbol: ABSENT_FILE_SYMBOLS[fileStatus],
      title: ABSENT_FILE_LABELS[fileStatus],
      message: ABSENT_FILE_MESSAGES[fileStatus],
    };
  }
  const cause = problem ?? 'unknownType';
  return {
    symbol: cause === 'passwordProtected' ? 'lock' : 'doc',
    title: PROBLEM_LABELS[cause],
    message: PROBLEM_MESSAGES[cause],
  };
}
