import type { ContentField, DraftContent } from '../drafts/DraftContent';
import { useDraftValue } from '../drafts/draftHooks';
import { useDraftServices } from '../drafts/DraftServicesContext';

/** Read for the one render between a draft's removal and the editor's unmounting. */
const BLANK_CONTENT: DraftContent = {
  title: '',
  note: '',
  color: 'coral',
  unlockAt: null,
  recipients: [],
};

/** Like `useState` for one field of a draft. Changes to other fields cause no re-render. */
export function useContentField<Field extends ContentField>(
  draftId: string,
  field: Field,
): [DraftContent[Field], (value: DraftContent[Field]) => void] {
  const { editor } = useDraftServices();
  const value = useDraftValue(draftId, ({ content }) => content[field]) ?? BLANK_CONTENT[field];
  return [value, (newValue) => editor.editContent(draftId, { [field]: newValue })];
}
